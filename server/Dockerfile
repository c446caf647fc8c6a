FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags="-s -w" -o /output/setcall ./cmd/setcall \
    && mkdir /output/uploads

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/setcall /usr/local/bin/setcall
COPY --from=build --chown=nonroot:nonroot /output/uploads /var/lib/setcall/uploads
ENV LISTEN_ADDRESS=:8080 \
    UPLOAD_DIRECTORY=/var/lib/setcall/uploads
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/setcall"]
CMD ["serve"]
