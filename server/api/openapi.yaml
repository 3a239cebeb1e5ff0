openapi: 3.0.3
info:
  title: Kindose API
  version: 1.0.0
  description: >-
    Accounts, record sync, shares and guardian alerts. Every error is an RFC 9457 problem document
    with a stable `code`. Times are RFC 3339 in UTC with milliseconds. No route commands a patch.
security:
  - bearerAuth: []
paths:
  /health:
    get:
      operationId: getHealth
      summary: Reports that the process runs.
      security: []
      responses:
        '204': { description: 'The process runs.' }
        default: { $ref: '#/components/responses/Problem' }
  /ready:
    get:
      operationId: getReadiness
      summary: Reports whether the instance can serve requests.
      security: []
      responses:
        '204': { description: 'The instance can serve requests.' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/signup:
    post:
      operationId: signUp
      summary: Creates an account and a phone login.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/SignUpRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Login' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/login:
    post:
      operationId: logIn
      summary: Creates a login.
      description: >-
        A wearer has one phone login. A phone login with another `deviceInstallId` is refused with
        `other_phone_active` unless `replacePhone` is true, which ends the earlier phone's login.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/LogInRequest' } } }
      responses:
        '200': { $ref: '#/components/responses/Login' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Issues a new token for the same login.
      responses:
        '200': { $ref: '#/components/responses/Login' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/logout:
    post:
      operationId: logOut
      summary: Ends the login and removes its push token.
      responses:
        '204': { description: 'The login has ended.' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset:
    post:
      operationId: requestPasswordReset
      summary: Mails a reset code. The answer is the same for an unknown email.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email]
              properties: { email: { type: string } }
      responses:
        '204': { description: 'The request is accepted.' }
        default: { $ref: '#/components/responses/Problem' }
  /auth/password-reset/confirm:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password and ends every login of the account.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [email, resetCode, password]
              properties:
                email: { type: string }
                resetCode: { $ref: '#/components/schemas/MailCode' }
                password: { type: string }
      responses:
        '204': { description: 'The password is set.' }
        default: { $ref: '#/components/responses/Problem' }
  /account:
    get:
      operationId: getAccount
      summary: Returns the caller's account.
      responses:
        '200':
          description: The account.
          content: { application/json: { schema: { $ref: '#/components/schemas/Account' } } }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Deletes the account and every row that belongs to it.
      responses:
        '204': { description: 'The account is deleted.' }
        default: { $ref: '#/components/responses/Problem' }
  /account/password:
    post:
      operationId: changePassword
      summary: Changes the password and ends the account's other logins.
      description: A wrong `currentPassword` is a 400 with `wrong_password`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [currentPassword, newPassword]
              properties:
                currentPassword: { type: string }
                newPassword: { type: string }
      responses:
        '204': { description: 'The password is changed.' }
        default: { $ref: '#/components/responses/Problem' }
  /account/preferences:
    get:
      operationId: getGuardianPreferences
      summary: Returns a guardian's preferences.
      responses:
        '200': { $ref: '#/components/responses/GuardianPreferences' }
        default: { $ref: '#/components/responses/Problem' }
    put:
      operationId: putGuardianPreferences
      summary: Replaces a guardian's preferences.
      requestBody:
        required: true
        content:
          application/json: { schema: { $ref: '#/components/schemas/GuardianPreferences' } }
      responses:
        '200': { $ref: '#/components/responses/GuardianPreferences' }
        default: { $ref: '#/components/responses/Problem' }
  /push-tokens:
    post:
      operationId: registerPushToken
      summary: Registers this install's native push token, moving it from any earlier account.
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: '#/components/schemas/PushToken' } } }
      responses:
        '204': { description: 'The token is registered.' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: removePushToken
      summary: Removes this login's push token, when notifications are turned off.
      responses:
        '204': { description: 'The login has no push token.' }
        default: { $ref: '#/components/responses/Problem' }
  /sync:
    post:
      operationId: syncRecords
      summary: Stores a wearer's records. Only the wearer's phone login may call it.
      description: >-
        At most 500 records and 1 MB. Each record is validated alone. A missing nullable field is
        null, a missing boolean is false, and unknown fields are ignored. An empty batch only moves
        `lastSyncAt`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [records]
              properties:
                sentAt:
                  type: string
                  format: date-time
                  description: The phone's clock at upload, from which the server corrects the age of alarms.
                records: { type: array, items: { $ref: '#/components/schemas/RecordEnvelope' } }
      responses:
        '200':
          description: One result per record, in request order.
          content:
            application/json:
              schema:
                type: object
                required: [results]
                properties:
                  results: { type: array, items: { $ref: '#/components/schemas/SyncResult' } }
        default: { $ref: '#/components/responses/Problem' }
  /wearers:
    get:
      operationId: listWearers
      summary: Returns the status of each wearer that the caller may read; a wearer gets their own.
      responses:
        '200':
          description: The wearers, in the order in which they were shared.
          content:
            application/json:
              schema:
                type: object
                required: [wearers]
                properties:
                  wearers: { type: array, items: { $ref: '#/components/schemas/WearerStatus' } }
        default: { $ref: '#/components/responses/Problem' }
  /wearers/{id}/records:
    get:
      operationId: listRecords
      summary: Returns one page of a wearer's records.
      description: >-
        Without a period, pages hold every record changed after `since`, tombstones included. With
        `startTime` and `endTime`, they hold the undeleted records with `startTime <= time < endTime`,
        the settings, the basal programs, and every earlier basal event of each patch that overlaps
        the period. While `hasMore` is true, repeat the request with `since` set to `nextCursor`. The
        last `nextCursor` is valid as `since` for later changes.
      parameters:
        - $ref: '#/components/parameters/Id'
        - { name: since, in: query, schema: { type: string } }
        - { name: startTime, in: query, schema: { type: string, format: date-time } }
        - { name: endTime, in: query, schema: { type: string, format: date-time } }
      responses:
        '200':
          description: One snapshot page.
          content: { application/json: { schema: { $ref: '#/components/schemas/RecordPage' } } }
        default: { $ref: '#/components/responses/Problem' }
  /wearers/{id}/alerts:
    get:
      operationId: listAlerts
      summary: Returns a wearer's open alerts and latest 50 others, newest first.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200':
          description: The alerts. A guardian gets only their own no-data and test alerts.
          content:
            application/json:
              schema:
                type: object
                required: [alerts]
                properties:
                  alerts: { type: array, items: { $ref: '#/components/schemas/Alert' } }
        default: { $ref: '#/components/responses/Problem' }
  /alarms/{id}/ack:
    parameters: [{ $ref: '#/components/parameters/Id' }]
    post:
      operationId: acknowledgeAlarm
      summary: Sets `ackAt` once for the wearer; records "I'm on it" for a guardian.
      responses:
        '204': { description: 'The acknowledgement is stored.' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: withdrawAlarmResponse
      summary: Withdraws a guardian's "I'm on it".
      responses:
        '204': { description: 'The guardian has no response on this alarm.' }
        default: { $ref: '#/components/responses/Problem' }
  /alerts/{id}/seen:
    post:
      operationId: markAlertSeen
      summary: Records that the guardian has opened the alert, which ends a no-data alert's repeats.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '204': { description: 'The alert is marked.' }
        default: { $ref: '#/components/responses/Problem' }
  /test-alerts:
    post:
      operationId: sendTestAlert
      summary: Sends a test through the outbox, from a wearer to each guardian or from a guardian to themself.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [delaySec]
              properties: { delaySec: { type: integer, minimum: 0, maximum: 60 } }
      responses:
        '204': { description: 'The test alert is scheduled.' }
        default: { $ref: '#/components/responses/Problem' }
  /shares:
    get:
      operationId: listShares
      summary: Lists the caller's pending and active shares, and those that the other side ended in the last 7 days.
      responses:
        '200':
          description: The shares, oldest first.
          content:
            application/json:
              schema:
                type: object
                required: [shares]
                properties:
                  shares: { type: array, items: { $ref: '#/components/schemas/Share' } }
        default: { $ref: '#/components/responses/Problem' }
    post:
      operationId: createShare
      summary: Invites a guardian and mails the invite code.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteEmail]
              properties: { inviteEmail: { type: string } }
      responses:
        '200': { $ref: '#/components/responses/Share' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/accept:
    post:
      operationId: acceptShare
      summary: Accepts an invite. Needs the invited email and the mailed code.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [inviteCode]
              properties: { inviteCode: { $ref: '#/components/schemas/MailCode' } }
      responses:
        '200': { $ref: '#/components/responses/Share' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/decline:
    post:
      operationId: declineShare
      summary: Declines an invite.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Share' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/revoke:
    post:
      operationId: revokeShare
      summary: Ends a share, from either side.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Share' }
        default: { $ref: '#/components/responses/Problem' }
  /shares/{id}/resend:
    post:
      operationId: resendInvite
      summary: Mails a new code for a pending invite, which replaces the earlier code.
      parameters: [{ $ref: '#/components/parameters/Id' }]
      responses:
        '200': { $ref: '#/components/responses/Share' }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: openEventSocket
      summary: Opens the WebSocket.
      description: >-
        The client's first message is a `SocketLogin`. The server answers with a `ready` event, then
        sends `InvalidationEvent`s, with a `heartbeat` at least every 30 s. It closes with code 4401
        when the token is invalid or its login ends.
      security: []
      responses:
        '101': { description: 'The connection is upgraded.' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
  responses:
    Problem:
      description: The request failed.
      content: { application/problem+json: { schema: { $ref: '#/components/schemas/Problem' } } }
    Login:
      description: A bearer token and its account.
      content: { application/json: { schema: { $ref: '#/components/schemas/Login' } } }
    Share:
      description: The share.
      content: { application/json: { schema: { $ref: '#/components/schemas/Share' } } }
    GuardianPreferences:
      description: The preferences.
      content:
        { application/json: { schema: { $ref: '#/components/schemas/GuardianPreferences' } } }
  schemas:
    Problem:
      type: object
      required: [title, status, code, detail]
      properties:
        title: { type: string }
        status: { type: integer }
        code: { $ref: '#/components/schemas/ProblemCode' }
        detail:
          { type: string, description: 'Technical English; clients choose their text by `code`.' }
    ProblemCode:
      type: string
      enum:
        - invalid_request
        - invalid_email
        - invalid_password
        - invalid_display_name
        - invalid_credentials
        - wrong_password
        - email_taken
        - other_phone_active
        - unauthorized
        - forbidden
        - not_found
        - invalid_code
        - code_expired
        - already_invited
        - self_invite
        - guardian_limit
        - wearer_limit
        - share_not_pending
        - mail_failed
        - request_too_large
        - rate_limited
        - unavailable
        - internal
    Role: { type: string, enum: [wearer, guardian] }
    GlucoseUnit: { type: string, enum: [mgdl, mmol] }
    MailCode:
      type: string
      description: Eight letters and digits. Letter case, spaces and hyphens are ignored.
    Account:
      type: object
      required: [id, email, role, displayName, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string }
        createdAt: { type: string, format: date-time }
    Login:
      type: object
      required: [token, account]
      properties:
        token: { type: string }
        account: { $ref: '#/components/schemas/Account' }
    SignUpRequest:
      type: object
      required: [email, password, role, displayName]
      properties:
        email: { type: string, description: 'Trimmed and compared without case.' }
        password: { type: string, description: 'From 10 characters to 72 bytes.' }
        role: { $ref: '#/components/schemas/Role' }
        displayName: { type: string, description: 'From 1 to 60 characters after trimming.' }
        deviceInstallId: { type: string, maxLength: 100, pattern: '^[ -~]*$' }
    LogInRequest:
      type: object
      required: [email, password]
      properties:
        email: { type: string }
        password: { type: string }
        client:
          type: string
          enum: [phone, portal]
          description: '`phone` when missing. A portal login only reads.'
        deviceInstallId:
          type: string
          maxLength: 100
          pattern: '^[ -~]*$'
          description: Logins without it count as one install.
        replacePhone: { type: boolean }
    GuardianPreferences:
      type: object
      required: [unit, noDataIntervalMin]
      properties:
        unit: { $ref: '#/components/schemas/GlucoseUnit' }
        noDataIntervalMin: { type: integer, enum: [0, 15, 30, 60], description: '0 is off.' }
    PushToken:
      type: object
      required: [deviceInstallId, token, platform]
      properties:
        deviceInstallId: { type: string, minLength: 1, maxLength: 100, pattern: '^[ -~]*$' }
        token: { type: string, minLength: 1, maxLength: 4096, pattern: '^[ -~]*$' }
        platform: { type: string, enum: [ios, android] }
    PushData:
      type: object
      description: The custom data of a push.
      required: [kind]
      properties:
        kind: { type: string, enum: [alarm, follow_up, no_data, data_resumed, test, share_ended] }
        wearerId: { type: string, format: uuid }
        alertId: { type: string, format: uuid }
    SocketLogin:
      type: object
      required: [token]
      properties: { token: { type: string } }
    InvalidationEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [ready, heartbeat, records, alerts, shares, share_revoked] }
        wearerId: { type: string, format: uuid }
    Share:
      type: object
      required:
        [
          id,
          wearerId,
          wearerName,
          guardianId,
          guardianName,
          inviteEmail,
          state,
          createdAt,
          inviteExpiresAt,
          endedAt,
          isGuardianReachable,
        ]
      properties:
        id: { type: string, format: uuid }
        wearerId: { type: string, format: uuid }
        wearerName: { type: string }
        guardianId: { type: string, format: uuid, nullable: true }
        guardianName: { type: string, nullable: true }
        inviteEmail: { type: string }
        state: { type: string, enum: [pending, active, declined, revoked] }
        createdAt: { type: string, format: date-time }
        inviteExpiresAt: { type: string, format: date-time }
        endedAt: { type: string, format: date-time, nullable: true }
        isGuardianReachable: { type: boolean, description: 'The guardian has a push token.' }
    WearerStatus:
      type: object
      required: [id, displayName, lastSyncAt, records, alerts]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string }
        lastSyncAt: { type: string, format: date-time, nullable: true }
        records:
          type: array
          description: >-
            Undeleted records only: the settings; the newest patch with its basal events and temporary
            basals; the readings, boluses and alarms of the last 12 hours; the carbs and exercise of the
            last 25 hours; and the newest reading and bolus of any age.
          items: { $ref: '#/components/schemas/RecordEnvelope' }
        alerts:
          type: array
          description: The open alerts and the latest 10 others, newest first.
          items: { $ref: '#/components/schemas/Alert' }
    Alert:
      type: object
      required: [id, wearerId, kind, alarm, createdAt, closedAt, isOpen, deliveries, responses]
      properties:
        id: { type: string, format: uuid, description: "The alarm's id when `kind` is `alarm`." }
        wearerId: { type: string, format: uuid }
        kind: { type: string, enum: [alarm, no_data, test] }
        alarm: { allOf: [{ $ref: '#/components/schemas/Alarm' }], nullable: true }
        createdAt: { type: string, format: date-time }
        closedAt:
          type: string
          format: date-time
          nullable: true
          description: When the danger ended, by a newer reading, `resolvedAt` or returning data.
        isOpen:
          type: boolean
          description: >-
            Guardians should still attend to it. It ends with `closedAt`, with a newer alarm of the same
            type, or after 6 hours (24 for no data). The wearer's acknowledgement ends it too: for a low
            an hour later, and never below 54 mg/dL. A guardian's response does not. A test is never open.
        deliveries: { type: array, items: { $ref: '#/components/schemas/AlertDelivery' } }
        responses: { type: array, items: { $ref: '#/components/schemas/AlertResponse' } }
    AlertDelivery:
      type: object
      required: [guardianId, guardianName, state]
      properties:
        guardianId: { type: string, format: uuid }
        guardianName: { type: string }
        state:
          type: string
          enum: [pending, sent, seen, unreachable]
          description: '`unreachable` means that no push got through, so the alert goes by mail.'
    AlertResponse:
      type: object
      required: [guardianId, guardianName, respondedAt]
      properties:
        guardianId: { type: string, format: uuid }
        guardianName: { type: string }
        respondedAt: { type: string, format: date-time }
    SyncResult:
      type: object
      required: [id, status]
      properties:
        id: { type: string }
        status: { type: string, enum: [accepted, rejected] }
        error: { type: string }
        storedVersion:
          type: integer
          description: Set when the server holds a higher version, or the same version with other content.
    RecordPage:
      type: object
      required: [records, nextCursor, hasMore]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/RecordEnvelope' } }
        nextCursor: { type: string }
        hasMore: { type: boolean }
    RecordEnvelope:
      type: object
      required: [table, payload]
      properties:
        table: { type: string, description: 'A property name of `RecordPayloads`.' }
        payload:
          {
            description: 'The record that `RecordPayloads` gives for `table`.',
            x-go-type: json.RawMessage,
          }
    RecordPayloads:
      type: object
      description: Maps each table to its payload. No request or response has this shape.
      required:
        [
          settings,
          devices,
          glucose_readings,
          boluses,
          basal_programs,
          temp_basals,
          basal_events,
          carb_entries,
          exercise_entries,
          alarms,
        ]
      properties:
        settings: { $ref: '#/components/schemas/Settings' }
        devices: { $ref: '#/components/schemas/Device' }
        glucose_readings: { $ref: '#/components/schemas/GlucoseReading' }
        boluses: { $ref: '#/components/schemas/Bolus' }
        basal_programs: { $ref: '#/components/schemas/BasalProgram' }
        temp_basals: { $ref: '#/components/schemas/TempBasal' }
        basal_events: { $ref: '#/components/schemas/BasalEvent' }
        carb_entries: { $ref: '#/components/schemas/CarbEntry' }
        exercise_entries: { $ref: '#/components/schemas/ExerciseEntry' }
        alarms: { $ref: '#/components/schemas/Alarm' }
    RecordHeader:
      type: object
      required: [id, version]
      properties:
        id: { type: string, format: uuid }
        version: { type: integer, minimum: 1, maximum: 2147483647 }
        deletedAt:
          type: string
          format: date-time
          description: Only on manual readings, injections, carbs, exercise, inactive programs and basal events with reason `removed`. A higher version without it undoes the deletion.
    Settings:
      description: One per wearer. The app uses the account's id as its `id`.
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required:
            [
              unit,
              targetMgdl,
              carbRatio,
              sensitivity,
              maxBolus,
              maxBasal,
              lowAlert,
              highAlert,
              insulinActionHours,
              timeZone,
              changedAt,
            ]
          properties:
            unit: { $ref: '#/components/schemas/GlucoseUnit' }
            targetMgdl: { type: integer, minimum: 80, maximum: 180, nullable: true }
            carbRatio: { type: number, format: double, minimum: 2, maximum: 150, nullable: true }
            sensitivity: { type: number, format: double, minimum: 10, maximum: 500, nullable: true }
            maxBolus: { type: number, format: double, minimum: 0.05, maximum: 25 }
            maxBasal: { type: number, format: double, minimum: 0.05, maximum: 5 }
            lowAlert: { type: integer, minimum: 54, maximum: 100 }
            highAlert: { type: integer, minimum: 140, maximum: 400 }
            insulinActionHours: { type: number, format: double, minimum: 2, maximum: 8 }
            timeZone: { type: string, maxLength: 64, default: UTC, description: 'An IANA name.' }
            changedAt:
              type: string
              format: date-time
              nullable: true
              description: When the wearer last changed a therapy setting.
    Device:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required:
            [
              kind,
              hwAddress,
              serial,
              pairedAt,
              state,
              reservoirU,
              batteryPct,
              activatedAt,
              lastSeenAt,
            ]
          properties:
            kind: { type: string, enum: [patch, meter] }
            hwAddress: { type: string, maxLength: 100 }
            serial: { type: string, maxLength: 100 }
            pairedAt: { type: string, format: date-time }
            state:
              {
                type: string,
                enum: [pairing, active, suspended, occluded, expired, empty, removed],
              }
            reservoirU: { type: number, format: double, minimum: 0, maximum: 1000, nullable: true }
            batteryPct: { type: integer, minimum: 0, maximum: 100, nullable: true }
            activatedAt: { type: string, format: date-time, nullable: true }
            lastSeenAt: { type: string, format: date-time, nullable: true }
    GlucoseReading:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required: [valueMgdl, source, takenAt, deviceId, meterLimit, isTimeEstimated]
          properties:
            valueMgdl: { type: integer, minimum: 20, maximum: 600 }
            source: { type: string, enum: [meter, manual] }
            takenAt: { type: string, format: date-time }
            deviceId: { type: string, format: uuid, nullable: true }
            meterLimit: { type: string, enum: [low, high, null], nullable: true }
            isTimeEstimated: { type: boolean, description: 'The meter gave no usable time.' }
    Bolus:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required:
            [
              requestedU,
              deliveredU,
              state,
              carbsG,
              glucoseMgdl,
              startedAt,
              endedAt,
              source,
              deviceId,
              isUnconfirmed,
              hasInvalidReport,
              stopReason,
            ]
          properties:
            requestedU:
              type: number
              format: double
              minimum: 0.05
              maximum: 100
              description: At most 25 from a patch.
            deliveredU:
              { type: number, format: double, minimum: 0, description: 'At most `requestedU`.' }
            state: { type: string, enum: [pending, delivering, completed, cancelled, failed] }
            carbsG: { type: integer, minimum: 1, maximum: 300, nullable: true }
            glucoseMgdl: { type: integer, minimum: 20, maximum: 600, nullable: true }
            startedAt: { type: string, format: date-time }
            endedAt: { type: string, format: date-time, nullable: true }
            source: { type: string, enum: [patch, injection], default: patch }
            deviceId: { type: string, format: uuid, nullable: true }
            isUnconfirmed:
              { type: boolean, description: 'The outcome is unknown, so `requestedU` counts.' }
            hasInvalidReport:
              type: boolean
              description: The patch reported an impossible amount, so `deliveredU` is `requestedU`.
            stopReason:
              type: string
              nullable: true
              enum:
                [
                  cancelled,
                  suspended,
                  occluded,
                  empty,
                  expired,
                  deactivated,
                  rejected,
                  not_received,
                  null,
                ]
    BasalSegment:
      type: object
      required: [startHour, rateUh]
      properties:
        startHour: { type: integer, minimum: 0, maximum: 23 }
        rateUh: { type: number, format: double, minimum: 0, maximum: 5 }
    BasalProgram:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required: [name, segments, active]
          properties:
            name: { type: string, minLength: 1, maxLength: 40 }
            segments:
              {
                type: array,
                minItems: 1,
                maxItems: 24,
                items: { $ref: '#/components/schemas/BasalSegment' },
              }
            active: { type: boolean }
    TempBasal:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required: [percent, durationMin, startedAt, state, endedAt, deviceId]
          properties:
            percent: { type: integer, minimum: 0, maximum: 200, multipleOf: 10 }
            durationMin: { type: integer, minimum: 30, maximum: 1440, multipleOf: 30 }
            startedAt: { type: string, format: date-time }
            state: { type: string, enum: [running, ended, cancelled] }
            endedAt: { type: string, format: date-time, nullable: true }
            deviceId: { type: string, format: uuid, nullable: true }
    BasalEvent:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required: [type, rateUh, at, deviceId, seq]
          properties:
            type: { type: string, enum: [program_start, temp_start, temp_end, suspend, resume] }
            rateUh: { type: number, format: double, minimum: 0, maximum: 10 }
            at: { type: string, format: date-time }
            deviceId: { type: string, format: uuid }
            seq: { type: integer, minimum: 0, maximum: 4294967295 }
            segments:
              type: array
              description: On `program_start`.
              items: { $ref: '#/components/schemas/BasalSegment' }
            programName:
              { type: string, maxLength: 40, description: 'On `program_start`, when known.' }
            utcOffsetMin:
              { type: integer, minimum: -720, maximum: 840, description: 'On `program_start`.' }
            expiresAt: { type: string, format: date-time, description: 'On `program_start`.' }
            percent: { type: integer, minimum: 0, maximum: 200, description: 'On `temp_start`.' }
            durationMin:
              { type: integer, minimum: 30, maximum: 1440, description: 'On `temp_start`.' }
            reason:
              type: string
              enum: [user, occluded, expired, empty, deactivated, removed]
              description: On `suspend`.
    CarbEntry:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required: [grams, at]
          properties:
            grams: { type: integer, minimum: 1, maximum: 300 }
            at: { type: string, format: date-time }
    ExerciseEntry:
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required: [minutes, intensity, at]
          properties:
            minutes: { type: integer, minimum: 1, maximum: 600 }
            intensity: { type: string, enum: [light, moderate, hard] }
            at: { type: string, format: date-time }
    Alarm:
      description: Guardians are alerted when an alarm is first stored as a danger, or rises to one.
      allOf:
        - $ref: '#/components/schemas/RecordHeader'
        - type: object
          required: [type, severity, value, raisedAt, ackAt, resolvedAt, sourceId]
          properties:
            type:
              type: string
              enum:
                [
                  low_glucose,
                  high_glucose,
                  occlusion,
                  low_reservoir,
                  patch_expired,
                  delivery_failed,
                  lost_connection,
                  no_delivery,
                ]
            severity: { type: string, enum: [warning, danger] }
            value:
              type: string
              maxLength: 100
              description: >-
                `low_glucose`, `high_glucose`: whole mg/dL, `LO` or `HI`. `low_reservoir`: units left.
                `no_delivery`, `lost_connection`: minutes. `delivery_failed`: `failed` or
                `unconfirmed`, followed for a bolus by `:` and its units. Otherwise empty.
            raisedAt: { type: string, format: date-time }
            ackAt: { type: string, format: date-time, nullable: true }
            resolvedAt:
              type: string
              format: date-time
              nullable: true
              description: When the phone saw the cause end.
            sourceId:
              type: string
              format: uuid
              nullable: true
              description: The reading, bolus, command or device that caused it.
