openapi: 3.0.3
info:
  title: Setcall API
  version: 1.0.0
  description:
    The HTTP routes of the Setcall server. `x-socket-events` lists its Socket.IO events and
    names their schemas. Another organization's object is a 404.
security:
  - memberToken: []
x-socket-events:
  client:
    clock.sync:
      senders: [member, screen]
      acknowledgement: ClockSyncAcknowledgement
    member.hello:
      senders: [member]
      acknowledgement: MemberHelloAcknowledgement
    show.join:
      senders: [member]
      payload: ShowJoin
      acknowledgement: ShowJoinAcknowledgement
    screen.hello:
      senders: [screen]
      acknowledgement: ScreenHelloAcknowledgement
    screen.report:
      senders: [screen]
      payload: ScreenReport
    set.command:
      senders: [member]
      payload: SetCommand
      acknowledgement: ActionAcknowledgement
    order.command:
      senders: [member]
      payload: OrderCommand
      acknowledgement: ActionAcknowledgement
    cue.send:
      senders: [member]
      payload: CueSend
      acknowledgement: ActionAcknowledgement
    emergency.raise:
      senders: [member]
      payload: EmergencyRaise
      acknowledgement: ActionAcknowledgement
    emergency.clear:
      senders: [member]
      payload: EmergencyClear
      acknowledgement: ActionAcknowledgement
    help.request:
      senders: [member, screen]
      payload: HelpRequestCreate
      acknowledgement: ActionAcknowledgement
    help.update:
      senders: [member]
      payload: HelpUpdate
      acknowledgement: ActionAcknowledgement
    help.receive:
      senders: [member]
      payload: HelpReceive
  server:
    connection.ready:
      receivers: The socket that connected
      description: Emit nothing before it.
    set.updated:
      receivers: The show's members and the stage's screens
      payload: SetUpdated
    order.changed:
      receivers: The show's members and the stage's screens
      payload: OrderChanged
    cue.sent:
      receivers: The show's members and the stage's screens
      payload: CueSent
    show.updated:
      receivers: The show's members and screens
      payload: ShowUpdated
    shows.changed:
      receivers: The organization's members
      description: A show was created, edited or deleted, or became or ceased to be live.
    emergency.raised:
      receivers: The organization's members and the target screens
      payload: EmergencyChanged
    emergency.cleared:
      receivers: The organization's members and the target screens
      payload: EmergencyChanged
    help.created:
      receivers: The organization's members
      payload: HelpChanged
    help.updated:
      receivers: The organization's members and the screen that asked
      payload: HelpChanged
    screen.status:
      receivers: The organization's members
      payload: ScreenStatus
    screen.updated:
      receivers: One screen
      description: Its name, role, stage or key changed. Send `screen.hello` again.
    screen.resync:
      receivers: One screen
      description: Drop the pending set commands that operators sent over the local link.
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Report that the process is up
      security: []
      responses:
        "200":
          description: OK
        default: { $ref: "#/components/responses/Error" }
  /readyz:
    get:
      operationId: getReadiness
      summary: Report that the database and LISTEN work
      security: []
      responses:
        "200":
          description: OK
        default: { $ref: "#/components/responses/Error" }
  /auth/code:
    post:
      operationId: requestSignInCode
      summary: Mail a sign-in code
      description:
        "Answers after the SMTP server accepts the mail. Errors: 403 `not_invited`, 429
        `rate_limited` with `Retry-After`, 502 `mail_failed`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties:
                email: { type: string, maxLength: 320 }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
  /auth/verify:
    post:
      operationId: verifySignInCode
      summary: Exchange a code for a session token
      description:
        "Errors: `code_invalid` with `attemptsLeft`, `code_expired`, `too_many_attempts`,
        `not_invited`, `rate_limited`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, code]
              properties:
                email: { type: string, maxLength: 320 }
                code: { type: string, maxLength: 32 }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [token, member]
                properties:
                  token: { type: string }
                  member: { $ref: "#/components/schemas/Member" }
        default: { $ref: "#/components/responses/Error" }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: End this session
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
  /auth/sign-out-others:
    post:
      operationId: signOutOtherSessions
      summary: End the member's other sessions
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
  /shows:
    get:
      operationId: listShows
      summary: List the organization's shows by date
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [shows]
                properties:
                  shows:
                    type: array
                    items: { $ref: "#/components/schemas/ShowSummary" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createShow
      summary: Create a show
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CreateShowRequest" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Snapshot" }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}:
    put:
      operationId: updateShow
      summary: Edit a show and its stages
      description:
        "Sets keep their local times when the date or time zone changes. Errors: 409 `stale`;
        409 `invalid_state` when a removed stage has a live set."
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/UpdateShowRequest" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Snapshot" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteShow
      summary: Delete a show
      description: "Its screens lose their stage. Errors: 409 `invalid_state` while a set is live."
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/duplicates:
    post:
      operationId: duplicateShow
      summary: Copy a show to another date
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, date, includeSets]
              properties:
                name: { $ref: "#/components/schemas/ShortText" }
                date: { type: string, format: date }
                includeSets: { type: boolean }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Snapshot" }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/snapshot:
    get:
      operationId: getSnapshot
      summary: Read a show's state
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Snapshot" }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/emergencies:
    get:
      operationId: listEmergencies
      summary: List a show's emergencies, newest first
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
        - { $ref: "#/components/parameters/Cursor" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [emergencies, nextCursor]
                properties:
                  emergencies:
                    type: array
                    items: { $ref: "#/components/schemas/Emergency" }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: "#/components/responses/Error" }
  /stages/{stageId}/cues:
    get:
      operationId: listCues
      summary: List a stage's cues, newest first
      parameters:
        - { $ref: "#/components/parameters/StageId" }
        - { $ref: "#/components/parameters/Cursor" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [cues, nextCursor]
                properties:
                  cues:
                    type: array
                    items: { $ref: "#/components/schemas/Cue" }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/activity:
    get:
      operationId: listActivity
      summary: List a show's applied actions, newest first
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
        - { $ref: "#/components/parameters/Cursor" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [entries, nextCursor]
                properties:
                  entries:
                    type: array
                    items: { $ref: "#/components/schemas/ActivityEntry" }
                  nextCursor: { type: string, nullable: true }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/report:
    get:
      operationId: getReport
      summary: Compare the plan with what happened
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ShowReport" }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/report.csv:
    get:
      operationId: exportReport
      summary: Export the report
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      responses:
        "200":
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/order.csv:
    get:
      operationId: exportOrder
      summary: Export the running order
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      responses:
        "200":
          description: OK
          content:
            text/csv:
              schema: { type: string }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/imports:
    post:
      operationId: createImport
      summary: Preview a CSV, TSV or .xlsx running order
      description: Changes nothing. The limits are 5 MiB and 10,000 rows.
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [file]
              properties:
                file:
                  type: string
                  format: binary
                  description: A file, or pasted rows with no filename.
                stageId:
                  allOf:
                    - { $ref: "#/components/schemas/Id" }
                  description: The stage of rows that name none.
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ImportPreview" }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/imports/{importId}/apply:
    post:
      operationId: applyImport
      summary: Apply a previewed import
      description:
        "Rows with errors are left out. A repeated request changes nothing. Errors: 409 `stale`
        when the order changed since the preview."
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
        - { $ref: "#/components/parameters/ImportId" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [deleteMissingSets]
              properties:
                deleteMissingSets: { type: boolean }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Snapshot" }
        default: { $ref: "#/components/responses/Error" }
  /shows/{showId}/screen-moves:
    post:
      operationId: moveScreens
      summary: Move another show's screens to this show's stages of the same name
      parameters:
        - { $ref: "#/components/parameters/ShowId" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [fromShowId]
              properties:
                fromShowId: { $ref: "#/components/schemas/Id" }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [movedCount, unmatchedScreenNames]
                properties:
                  movedCount: { type: integer }
                  unmatchedScreenNames:
                    type: array
                    items: { type: string }
        default: { $ref: "#/components/responses/Error" }
  /screens:
    get:
      operationId: listScreens
      summary: List the organization's paired screens
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [screens]
                properties:
                  screens:
                    type: array
                    items: { $ref: "#/components/schemas/PairedScreen" }
        default: { $ref: "#/components/responses/Error" }
  /screens/pair-codes:
    post:
      operationId: createPairCode
      summary: Create a 10-minute pair code
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [stageId, role, name]
              properties:
                stageId: { $ref: "#/components/schemas/Id" }
                role: { $ref: "#/components/schemas/ScreenRole" }
                name: { $ref: "#/components/schemas/ShortText" }
      responses:
        "201":
          description: Created
          content:
            application/json:
              schema:
                type: object
                required: [code, expiresAt, screenId]
                properties:
                  code: { type: string }
                  expiresAt: { $ref: "#/components/schemas/Instant" }
                  screenId: { $ref: "#/components/schemas/Id" }
        default: { $ref: "#/components/responses/Error" }
  /screens/pair:
    post:
      operationId: pairScreen
      summary: Exchange a pair code for a screen token
      description: "Errors: `code_invalid`, `code_expired`, `code_used`, `rate_limited`."
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [code]
              properties:
                code: { type: string, maxLength: 32 }
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema:
                type: object
                required: [token, screen]
                properties:
                  token: { type: string }
                  screen: { $ref: "#/components/schemas/PairedScreen" }
        default: { $ref: "#/components/responses/Error" }
  /screens/unpair:
    post:
      operationId: unpairOwnScreen
      summary: Unpair the calling screen
      security:
        - screenToken: []
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
  /screens/{screenId}:
    put:
      operationId: updateScreen
      summary: Rename or reassign a screen
      parameters:
        - { $ref: "#/components/parameters/ScreenId" }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [name, role, stageId]
              properties:
                name: { $ref: "#/components/schemas/ShortText" }
                role: { $ref: "#/components/schemas/ScreenRole" }
                stageId:
                  allOf:
                    - { $ref: "#/components/schemas/Id" }
                  nullable: true
      responses:
        "200":
          description: OK
          content:
            application/json:
              schema: { $ref: "#/components/schemas/PairedScreen" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteScreen
      summary: Unpair a screen, or withdraw its pair code
      parameters:
        - { $ref: "#/components/parameters/ScreenId" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
  /screens/{screenId}/resync:
    post:
      operationId: resyncScreen
      summary: Make a screen drop operators' pending set commands
      parameters:
        - { $ref: "#/components/parameters/ScreenId" }
      responses:
        "204":
          description: No content
        default: { $ref: "#/components/responses/Error" }
components:
  securitySchemes:
    memberToken: { type: http, scheme: bearer, bearerFormat: JWT }
    screenToken: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    ShowId:
      name: showId
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    StageId:
      name: stageId
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    ScreenId:
      name: screenId
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    ImportId:
      name: importId
      in: path
      required: true
      schema: { $ref: "#/components/schemas/Id" }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
  responses:
    Error:
      description: Error
      content:
        application/json:
          schema: { $ref: "#/components/schemas/Error" }
  schemas:
    Id: { type: string, format: uuid }
    Instant:
      type: string
      format: date-time
      description: RFC 3339. The server writes UTC with milliseconds.
      x-go-type: instant.Instant
      x-go-type-import: { path: setcall/server/internal/instant }
    ShortText:
      type: string
      description: 1 to 120 Unicode code points after trimming and NFC normalization. NUL is refused.
    EmergencyText:
      type: string
      description: 1 to 200 Unicode code points after trimming and NFC normalization. NUL is refused.
    LocalTime:
      type: string
      pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      description: HH:mm in the show's time zone. A time before 06:00 is on the next date.
    TimeZone:
      type: string
      maxLength: 64
      description: An IANA time zone name.
    DurationSeconds: { type: integer, minimum: 60, maximum: 36000 }
    ErrorCode:
      type: string
      enum:
        [
          invalid_input,
          unauthorized,
          forbidden,
          not_found,
          stale,
          invalid_state,
          too_large,
          rate_limited,
          unavailable,
          not_invited,
          mail_failed,
          code_invalid,
          code_expired,
          code_used,
          too_many_attempts,
        ]
    UnauthorizedReason:
      type: string
      enum: [invalid, expired, revoked, deactivated, unpaired]
    Error:
      type: object
      description: The body of every HTTP error, and the data of a refused socket handshake.
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string }
        field:
          type: string
          description: The request field that is invalid.
        reason: { $ref: "#/components/schemas/UnauthorizedReason" }
        attemptsLeft: { type: integer }
        retryAfterSeconds: { type: integer }
    Member:
      type: object
      required: [id, email, displayName, organizationId, organizationName]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        email: { type: string }
        displayName: { type: string }
        organizationId: { $ref: "#/components/schemas/Id" }
        organizationName: { type: string }
    Show:
      type: object
      required: [id, name, date, timeZone, version]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        date: { type: string, format: date }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        version:
          type: integer
          description: Rises when the show or its list of stages is edited.
    ShowSummary:
      type: object
      required: [id, name, date, timeZone, stageNames, setCount, isLive]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        date: { type: string, format: date }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        stageNames:
          type: array
          items: { type: string }
        setCount: { type: integer }
        isLive: { type: boolean }
    SetState:
      type: string
      enum: [pending, running, paused, overrun, done]
      description: "`overrun` is derived from time on read, and never stored."
    StageSet:
      type: object
      required:
        [
          id,
          stageId,
          artist,
          position,
          plannedStart,
          durationSeconds,
          state,
          startedAt,
          pausedAt,
          endedAt,
          pausedTotalSeconds,
          extendedSeconds,
          version,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        stageId: { $ref: "#/components/schemas/Id" }
        artist: { type: string }
        position:
          type: integer
          description: Zero-based and contiguous within the stage.
        plannedStart: { $ref: "#/components/schemas/Instant" }
        durationSeconds: { type: integer }
        state: { $ref: "#/components/schemas/SetState" }
        startedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
          description: Null on a pending or skipped set.
        pausedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
        endedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
        pausedTotalSeconds:
          type: number
          format: double
          description: Millisecond precision.
        extendedSeconds: { type: integer }
        version: { type: integer }
    UndoableAction:
      type: object
      description: A stage's latest start, end or changeover.
      required: [actionId, issuedAt, previousSets]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt: { $ref: "#/components/schemas/Instant" }
        previousSets:
          type: array
          items: { $ref: "#/components/schemas/StageSet" }
    CueKind:
      type: string
      enum: [wrap_up, final_song, custom, flash, blackout, clear]
    Cue:
      type: object
      required:
        [id, stageId, kind, text, setId, screenId, issuedAt, sentBy, sentByName]
      properties:
        id:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          description: The actionId that sent the cue.
        stageId: { $ref: "#/components/schemas/Id" }
        kind: { $ref: "#/components/schemas/CueKind" }
        text: { type: string, nullable: true }
        setId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        screenId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        issuedAt: { $ref: "#/components/schemas/Instant" }
        sentBy: { $ref: "#/components/schemas/Id" }
        sentByName: { type: string }
    Stage:
      type: object
      required:
        [
          id,
          name,
          position,
          revision,
          curfew,
          minimumChangeoverSeconds,
          lastTransitionAt,
          sets,
          activeCue,
          screenCues,
          undoableAction,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        position: { type: integer }
        revision: { type: integer }
        curfew:
          allOf:
            - { $ref: "#/components/schemas/LocalTime" }
          nullable: true
        minimumChangeoverSeconds: { type: integer }
        lastTransitionAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
          description: No set command counts from an earlier instant.
        sets:
          type: array
          items: { $ref: "#/components/schemas/StageSet" }
          description: In position order.
        activeCue:
          allOf:
            - { $ref: "#/components/schemas/Cue" }
          nullable: true
          description: The latest stage-wide cue by (issuedAt, id), including `clear` and excluding `flash`.
        screenCues:
          type: array
          items: { $ref: "#/components/schemas/Cue" }
          description: The latest cue of each screen on this stage that has its own.
        undoableAction:
          allOf:
            - { $ref: "#/components/schemas/UndoableAction" }
          nullable: true
    Emergency:
      type: object
      required:
        [
          id,
          showId,
          showName,
          stageId,
          stageName,
          text,
          active,
          raisedBy,
          raisedByName,
          raisedAt,
          clearedAt,
          clearedByName,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        showId: { $ref: "#/components/schemas/Id" }
        showName: { type: string }
        stageId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description: Null means all stages.
        stageName: { type: string, nullable: true }
        text:
          type: string
          description: Empty while only the clear has arrived.
        active: { type: boolean }
        raisedBy: { $ref: "#/components/schemas/Id" }
        raisedByName: { type: string }
        raisedAt: { $ref: "#/components/schemas/Instant" }
        clearedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
        clearedByName: { type: string, nullable: true }
    Snapshot:
      type: object
      required: [show, stages, emergencies, clearedEmergencyIds]
      properties:
        show: { $ref: "#/components/schemas/Show" }
        stages:
          type: array
          items: { $ref: "#/components/schemas/Stage" }
          description: In position order. A screen gets only its own stage.
        emergencies:
          type: array
          items: { $ref: "#/components/schemas/Emergency" }
          description: The active ones, oldest first.
        clearedEmergencyIds:
          type: array
          items: { $ref: "#/components/schemas/Id" }
    HelpRequestState:
      type: string
      enum: [open, acknowledged, resolved]
    HelpRequest:
      type: object
      required:
        [
          id,
          screenId,
          screenName,
          showId,
          stageId,
          stageName,
          artist,
          reason,
          state,
          isDelivered,
          createdAt,
          handledBy,
          handledByName,
          handledAt,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        screenId: { $ref: "#/components/schemas/Id" }
        screenName: { type: string }
        showId: { $ref: "#/components/schemas/Id" }
        stageId: { $ref: "#/components/schemas/Id" }
        stageName: { type: string }
        artist:
          type: string
          nullable: true
          description: The live set's artist when the request arrived.
        reason: { type: string }
        state: { $ref: "#/components/schemas/HelpRequestState" }
        isDelivered:
          type: boolean
          description: A member's device has received it.
        createdAt: { $ref: "#/components/schemas/Instant" }
        handledBy:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        handledByName: { type: string, nullable: true }
        handledAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
    ScreenRole:
      type: string
      enum: [monitor, board]
    ScreenLink:
      type: string
      enum: [internet, local, offline]
    LocalAddress:
      type: object
      required: [host, port]
      properties:
        host: { type: string, maxLength: 64 }
        port: { type: integer, minimum: 1, maximum: 65535 }
    DisplayStage:
      type: object
      required: [id, name, showName, timeZone, minimumChangeoverSeconds, sets]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string, maxLength: 480 }
        showName: { type: string, maxLength: 480 }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        minimumChangeoverSeconds: { type: integer }
        sets:
          type: array
          items: { $ref: "#/components/schemas/StageSet" }
          description:
            The latest done set, the live set and the pending sets, in that order. A report holds
            only the first few.
    DisplayCue:
      type: object
      required: [id, kind, text]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        kind: { $ref: "#/components/schemas/CueKind" }
        text: { type: string, maxLength: 480, nullable: true }
    DisplayContent:
      type: object
      description: Everything that a screen draws, as start times and durations.
      required: [role, stage, cue, emergencies]
      properties:
        role: { $ref: "#/components/schemas/ScreenRole" }
        stage:
          allOf:
            - { $ref: "#/components/schemas/DisplayStage" }
          nullable: true
          description: Null while the screen has no stage.
        cue:
          allOf:
            - { $ref: "#/components/schemas/DisplayCue" }
          nullable: true
          description: The text cue or blackout in force.
        emergencies:
          type: array
          items: { $ref: "#/components/schemas/Emergency" }
    ScreenReport:
      type: object
      description: The payload of `screen.report`.
      required: [content, flashId, localAddress]
      properties:
        content: { $ref: "#/components/schemas/DisplayContent" }
        flashId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description: The latest flash that the screen played.
        localAddress:
          allOf:
            - { $ref: "#/components/schemas/LocalAddress" }
          nullable: true
          description: Where the screen listens on the local network.
    PairedScreen:
      type: object
      required:
        [
          id,
          name,
          role,
          stageId,
          stageName,
          showId,
          link,
          lastSeenAt,
          report,
          linkKey,
        ]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        role: { $ref: "#/components/schemas/ScreenRole" }
        stageId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        stageName: { type: string, nullable: true }
        showId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        link: { $ref: "#/components/schemas/ScreenLink" }
        lastSeenAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: Exact only while `link` is `offline`.
        report:
          allOf:
            - { $ref: "#/components/schemas/ScreenReport" }
          nullable: true
          description: Null until the screen reports, and in `screen.hello`.
          # The server forwards a stored report without decoding it.
          x-go-type: json.RawMessage
        linkKey:
          type: string
          description: The local link's 32-byte key for this screen, in hexadecimal.
    CreateShowRequest:
      type: object
      required: [name, date, timeZone, stageNames]
      properties:
        name: { $ref: "#/components/schemas/ShortText" }
        date: { type: string, format: date }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        stageNames:
          type: array
          maxItems: 100
          items: { $ref: "#/components/schemas/ShortText" }
          minItems: 1
    StageInput:
      type: object
      required: [name, curfew, minimumChangeoverSeconds]
      properties:
        id:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          description: Absent for a new stage.
        name: { $ref: "#/components/schemas/ShortText" }
        curfew:
          allOf:
            - { $ref: "#/components/schemas/LocalTime" }
          nullable: true
        minimumChangeoverSeconds: { type: integer, minimum: 0, maximum: 14400 }
    UpdateShowRequest:
      type: object
      required: [version, name, date, timeZone, stages]
      properties:
        version: { type: integer }
        name: { $ref: "#/components/schemas/ShortText" }
        date: { type: string, format: date }
        timeZone: { $ref: "#/components/schemas/TimeZone" }
        stages:
          type: array
          maxItems: 100
          items: { $ref: "#/components/schemas/StageInput" }
          description: The whole list, in order. A stage left out is removed.
          minItems: 1
    ImportChange:
      type: string
      enum: [create, update, unchanged, locked, invalid]
      description: "`locked` marks a row whose set is live or done, and so is left alone."
    ImportRow:
      type: object
      required:
        [
          lineNumber,
          artist,
          stageName,
          plannedStart,
          durationSeconds,
          errors,
          warnings,
          change,
        ]
      properties:
        lineNumber: { type: integer }
        artist: { type: string }
        stageName: { type: string }
        plannedStart:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
        durationSeconds: { type: integer, nullable: true }
        errors:
          type: array
          items: { type: string }
        warnings:
          type: array
          items: { type: string }
        change: { $ref: "#/components/schemas/ImportChange" }
        previousPlannedStart: { $ref: "#/components/schemas/Instant" }
        previousDurationSeconds: { type: integer }
        previousStageName: { type: string }
    ImportPreview:
      type: object
      required:
        [
          importId,
          rows,
          newStageNames,
          missingSets,
          otherDayRowCount,
          needsStage,
          notices,
        ]
      properties:
        importId: { $ref: "#/components/schemas/Id" }
        rows:
          type: array
          items: { $ref: "#/components/schemas/ImportRow" }
        newStageNames:
          type: array
          items: { type: string }
        missingSets:
          type: array
          items: { $ref: "#/components/schemas/StageSet" }
          description: Pending sets that the file no longer has.
        otherDayRowCount: { type: integer }
        needsStage:
          type: boolean
          description: The file has no stage column; upload it again with `stageId`.
        notices:
          type: array
          items: { type: string }
          description: Messages about the whole file, such as the sheets that were not read.
    ActivityEntry:
      type: object
      required:
        [
          id,
          issuedAt,
          actorName,
          kind,
          stageName,
          artists,
          setCount,
          text,
          seconds,
        ]
      properties:
        id: { type: string }
        issuedAt: { $ref: "#/components/schemas/Instant" }
        actorName: { type: string }
        kind:
          type: string
          description: The event name, followed by the command or cue kind, such as `set.command:start`.
        stageName: { type: string, nullable: true }
        artists:
          type: array
          items: { type: string }
          description: The first three changed sets, starting with the one that a command names.
        setCount:
          type: integer
          description: The number of changed sets.
        text: { type: string, nullable: true }
        seconds: { type: integer, nullable: true }
    ReportSet:
      type: object
      required:
        [
          setId,
          artist,
          state,
          plannedStart,
          plannedDurationSeconds,
          startedAt,
          endedAt,
          extendedSeconds,
          pausedTotalSeconds,
          overrunSeconds,
        ]
      properties:
        setId: { $ref: "#/components/schemas/Id" }
        artist: { type: string }
        state: { $ref: "#/components/schemas/SetState" }
        plannedStart:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The plan as it stood at Start.
        plannedDurationSeconds: { type: integer }
        startedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
        endedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
        extendedSeconds: { type: integer }
        pausedTotalSeconds: { type: number, format: double }
        overrunSeconds:
          type: integer
          nullable: true
          description:
            Playing time, without pauses, minus `plannedDurationSeconds`. Negative for a short
            set, and null until the set has ended.
    ShowReport:
      type: object
      required: [show, stages]
      properties:
        show: { $ref: "#/components/schemas/Show" }
        stages:
          type: array
          items: { $ref: "#/components/schemas/ReportStage" }
    ReportStage:
      type: object
      required: [id, name, sets]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string }
        sets:
          type: array
          items: { $ref: "#/components/schemas/ReportSet" }
    SetCommandName:
      type: string
      enum:
        [
          create,
          edit,
          delete,
          start,
          pause,
          resume,
          extend,
          changeover,
          end,
          skip,
          reset,
          undo,
        ]
    SetCommand:
      type: object
      description: The payload of `set.command`.
      required: [actionId, issuedAt, stageId, setId, command]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The moment of the second tap, in server time.
        stageId: { $ref: "#/components/schemas/Id" }
        setId: { $ref: "#/components/schemas/Id" }
        command: { $ref: "#/components/schemas/SetCommandName" }
        version:
          type: integer
          description: Required by every command except `create`.
        artist: { $ref: "#/components/schemas/ShortText" }
        plannedStart: { $ref: "#/components/schemas/Instant" }
        durationSeconds: { $ref: "#/components/schemas/DurationSeconds" }
        startedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: "`edit` of a live set only."
        seconds:
          type: integer
          minimum: 60
          maximum: 3600
          description: "`extend` only."
        nextSetId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description: "`changeover` only. The first pending set, or null if there is none."
    SetPlacement:
      type: object
      required: [setId, version, stageId, position, plannedStart]
      properties:
        setId: { $ref: "#/components/schemas/Id" }
        version: { type: integer }
        stageId: { $ref: "#/components/schemas/Id" }
        position: { type: integer, minimum: 0, maximum: 499 }
        plannedStart: { $ref: "#/components/schemas/Instant" }
    StageOrder:
      type: object
      required: [stageId, setIds]
      properties:
        stageId: { $ref: "#/components/schemas/Id" }
        setIds:
          type: array
          maxItems: 500
          items: { $ref: "#/components/schemas/Id" }
    OrderCommand:
      type: object
      description: The payload of `order.command`. It applies whole or not at all.
      required: [actionId, issuedAt, showId, sets]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The moment of the second tap, in server time.
        showId: { $ref: "#/components/schemas/Id" }
        sets:
          type: array
          maxItems: 500
          items: { $ref: "#/components/schemas/SetPlacement" }
        expectedOrders:
          type: array
          maxItems: 100
          items: { $ref: "#/components/schemas/StageOrder" }
          description: The action is stale unless each listed stage still has exactly this order.
    CueSend:
      type: object
      description: The payload of `cue.send`.
      required: [actionId, issuedAt, stageId, kind]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The moment of the second tap, in server time.
        stageId: { $ref: "#/components/schemas/Id" }
        kind: { $ref: "#/components/schemas/CueKind" }
        text:
          allOf:
            - { $ref: "#/components/schemas/ShortText" }
          nullable: true
          description: "`custom` only."
        setId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        screenId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
          description: "`flash`, `blackout` and `clear` only."
    EmergencyRaise:
      type: object
      description: The payload of `emergency.raise`.
      required: [actionId, issuedAt, showId, emergencyId, stageId, text]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The moment of the second tap, in server time.
        showId: { $ref: "#/components/schemas/Id" }
        emergencyId: { $ref: "#/components/schemas/Id" }
        stageId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          nullable: true
        text: { $ref: "#/components/schemas/EmergencyText" }
        isCleared: { type: boolean }
    EmergencyClear:
      type: object
      description: The payload of `emergency.clear`.
      required: [actionId, issuedAt, showId, emergencyId]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The moment of the second tap, in server time.
        showId: { $ref: "#/components/schemas/Id" }
        emergencyId: { $ref: "#/components/schemas/Id" }
    HelpRequestCreate:
      type: object
      description: The payload of `help.request`.
      required: [actionId, issuedAt, helpRequestId, reason]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The moment of the second tap, in server time.
        helpRequestId: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/ShortText" }
        screenId:
          allOf:
            - { $ref: "#/components/schemas/Id" }
          description: Set by a member who relays the request.
    HelpUpdate:
      type: object
      description: The payload of `help.update`.
      required: [actionId, issuedAt, helpRequestId, state]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        issuedAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          description: The moment of the second tap, in server time.
        helpRequestId: { $ref: "#/components/schemas/Id" }
        state: { $ref: "#/components/schemas/HelpRequestState" }
    HelpReceive:
      type: object
      description: The payload of `help.receive`, with which a member's device marks a request delivered.
      required: [helpRequestId]
      properties:
        helpRequestId: { $ref: "#/components/schemas/Id" }
    ShowJoin:
      type: object
      description: The payload of `show.join`. It replaces the socket's previous show.
      required: [showId]
      properties:
        showId: { $ref: "#/components/schemas/Id" }
    ActionError:
      type: string
      enum:
        [
          stale,
          invalid_state,
          invalid_input,
          forbidden,
          not_found,
          rate_limited,
          unavailable,
        ]
      description: "`rate_limited` and `unavailable` are not final: send the same action again."
    ErrorAcknowledgement:
      type: object
      description: The acknowledgement of any refused socket event.
      required: [error]
      properties:
        error: { $ref: "#/components/schemas/ActionError" }
        message: { type: string }
    ServerEvent:
      type: object
      required: [name, payload]
      properties:
        name: { type: string }
        payload: { type: object, x-go-type: json.RawMessage }
    ActionAcknowledgement:
      type: object
      required: [events]
      properties:
        events:
          type: array
          items: { $ref: "#/components/schemas/ServerEvent" }
    ShowJoinAcknowledgement:
      type: object
      required: [snapshot]
      properties:
        snapshot: { $ref: "#/components/schemas/Snapshot" }
    MemberHelloAcknowledgement:
      type: object
      description:
        "The acknowledgement of `member.hello`: the organization's state that belongs to no one
        show."
      required: [member, screens, emergencies, helpRequests]
      properties:
        member: { $ref: "#/components/schemas/Member" }
        screens:
          type: array
          items: { $ref: "#/components/schemas/PairedScreen" }
        emergencies:
          type: array
          items: { $ref: "#/components/schemas/Emergency" }
          description: Active in any show.
        helpRequests:
          type: array
          items: { $ref: "#/components/schemas/HelpRequest" }
          description: Every unresolved request, and the 50 latest resolved ones.
    ScreenHelloAcknowledgement:
      type: object
      required: [screen, snapshot, helpRequests]
      properties:
        screen: { $ref: "#/components/schemas/PairedScreen" }
        snapshot:
          allOf:
            - { $ref: "#/components/schemas/Snapshot" }
          nullable: true
          description: Null while the screen has no stage.
        helpRequests:
          type: array
          items: { $ref: "#/components/schemas/HelpRequest" }
          description: This screen's unresolved requests, and its latest resolved one.
    ClockSyncAcknowledgement:
      type: object
      required: [serverTime]
      properties:
        serverTime: { $ref: "#/components/schemas/Instant" }
    SetUpdated:
      type: object
      description: The payload of `set.updated`.
      required:
        [stageId, revision, actionId, sets, undoableAction, lastTransitionAt]
      properties:
        stageId: { $ref: "#/components/schemas/Id" }
        revision: { type: integer }
        actionId: { $ref: "#/components/schemas/Id" }
        sets:
          type: array
          items: { $ref: "#/components/schemas/StageSet" }
          description: The changed sets.
        undoableAction:
          allOf:
            - { $ref: "#/components/schemas/UndoableAction" }
          nullable: true
        lastTransitionAt:
          allOf:
            - { $ref: "#/components/schemas/Instant" }
          nullable: true
    OrderChanged:
      type: object
      description: The payload of `order.changed`.
      required: [stageId, revision, actionId, sets]
      properties:
        stageId: { $ref: "#/components/schemas/Id" }
        revision: { type: integer }
        actionId: { $ref: "#/components/schemas/Id" }
        sets:
          type: array
          items: { $ref: "#/components/schemas/StageSet" }
          description: The stage's whole list.
    CueSent:
      type: object
      description: The payload of `cue.sent`.
      required: [stageId, revision, actionId, cue]
      properties:
        stageId: { $ref: "#/components/schemas/Id" }
        revision: { type: integer }
        actionId: { $ref: "#/components/schemas/Id" }
        cue: { $ref: "#/components/schemas/Cue" }
    EmergencyChanged:
      type: object
      description: The payload of `emergency.raised` and `emergency.cleared`.
      required: [showId, actionId, emergency]
      properties:
        showId: { $ref: "#/components/schemas/Id" }
        actionId: { $ref: "#/components/schemas/Id" }
        emergency: { $ref: "#/components/schemas/Emergency" }
    HelpChanged:
      type: object
      description: The payload of `help.created` and `help.updated`.
      required: [helpRequest]
      properties:
        actionId: { $ref: "#/components/schemas/Id" }
        helpRequest: { $ref: "#/components/schemas/HelpRequest" }
    ShowUpdated:
      type: object
      description: "The payload of `show.updated`: fetch a snapshot."
      required: [showId]
      properties:
        showId: { $ref: "#/components/schemas/Id" }
    ScreenStatus:
      type: object
      description: The payload of `screen.status`.
      required: [screens, removedScreenIds]
      properties:
        screens:
          type: array
          items: { $ref: "#/components/schemas/PairedScreen" }
          description: The changed screens.
        removedScreenIds:
          type: array
          items: { $ref: "#/components/schemas/Id" }
