package mail

import (
	"errors"
	"fmt"
	"net/netip"
	"net/url"
	"strconv"
	"strings"

	gomail "github.com/wneessen/go-mail"
)

// newSMTPClient requires TLS unless the host of rawURL is loopback.
func newSMTPClient(rawURL string) (*gomail.Client, error) {
	smtpURL, err := url.Parse(rawURL)
	if err != nil || smtpURL.Hostname() == "" || (smtpURL.Scheme != "smtp" && smtpURL.Scheme != "smtps") {
		// url.Parse's error repeats the URL, password included.
		return nil, errors.New("must have the form smtp://USER:PASSWORD@HOST:PORT or smtps://USER:PASSWORD@HOST:PORT")
	}

	options := []gomail.Option{gomail.WithTimeout(sendTimeout)}
	port, authType := gomail.DefaultPortTLS, gomail.SMTPAuthAutoDiscover
	switch {
	case smtpURL.Scheme == "smtps":
		port = gomail.DefaultPortSSL
		options = append(options, gomail.WithSSL())
	case isLoopback(smtpURL.Hostname()):
		port, authType = gomail.DefaultPort, gomail.SMTPAuthPlainNoEnc
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if smtpURL.Port() != "" {
		if port, err = strconv.Atoi(smtpURL.Port()); err != nil {
			return nil, fmt.Errorf("port: %w", err)
		}
	}
	options = append(options, gomail.WithPort(port))
	if smtpURL.User != nil {
		password, _ := smtpURL.User.Password()
		options = append(options, gomail.WithSMTPAuth(authType), gomail.WithUsername(smtpURL.User.Username()), gomail.WithPassword(password))
	}
	// go-mail joins the host and port itself, so an IPv6 host keeps its brackets.
	return gomail.NewClient(strings.TrimSuffix(smtpURL.Host, ":"+smtpURL.Port()), options...)
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || (err == nil && address.IsLoopback())
}
