openapi: 3.0.3
info:
  title: Halbahi API
  version: 1.1.0
  description: |
    The source of the Go and TypeScript API types (`npm run generate:api`) and of request validation.
    An operation requires a bearer token unless it declares `security: []`.
    A request body is limited to 16 KiB unless its operation declares `x-max-body-bytes`.
security:
  - bearerAuth: []

paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Reports that the process is running.
      security: []
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
  /readyz:
    get:
      operationId: getReadiness
      summary: Reports that the database is reachable.
      security: []
      responses:
        '200': { $ref: '#/components/responses/HealthResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /capabilities:
    get:
      operationId: getCapabilities
      summary: Lists the optional features that this server is configured for.
      security: []
      responses:
        '200':
          description: The optional features.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Capabilities' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /auth/otp/request:
    post:
      operationId: requestOtp
      summary: Sends a 6-digit sign-in code by SMS.
      description: 'Errors: 400 `invalid_phone` or `country_not_allowed`, 429 `rate_limited` or `code_locked`, 503 `delivery_failed`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/otp/verify:
    post:
      operationId: verifyOtp
      summary: Exchanges a code for a token, and creates the account on the first sign-in.
      description: 'Errors: 400 `code_incorrect` or `code_expired`, 429 `code_locked` or `rate_limited`.'
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/OtpVerification' }
      responses:
        '200':
          description: The token of a new device.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/SignInResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/refresh:
    post:
      operationId: refreshToken
      summary: Issues a token for the same device, valid for another 180 days.
      responses:
        '200':
          description: The new token.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/RefreshResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /auth/sign-out:
    post:
      operationId: signOut
      summary: Revokes the calling device.
      responses:
        '204': { description: The device was revoked. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /devices:
    get:
      operationId: listDevices
      summary: Lists the owner's signed-in devices, oldest first.
      responses:
        '200':
          description: The devices.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/DeviceList' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /devices/{deviceId}:
    delete:
      operationId: revokeDevice
      summary: Revokes one of the owner's devices. Idempotent.
      parameters:
        - { name: deviceId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
      responses:
        '204': { description: The owner has no such device any more. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /sync/push:
    post:
      operationId: pushRecords
      summary: Stores up to 500 records in one transaction.
      description: 'Errors: 413 `payload_too_large` (send fewer records), 426 `upgrade_required`.'
      x-max-body-bytes: 4194304
      parameters:
        - $ref: '#/components/parameters/FormatVersion'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PushRequest' }
      responses:
        '200':
          description: One result per record, in request order.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PushResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /sync/pull:
    get:
      operationId: pullRecords
      summary: Returns up to 500 records stored after a cursor.
      description: 'Errors: 426 `upgrade_required`.'
      parameters:
        - $ref: '#/components/parameters/FormatVersion'
        - name: since
          in: query
          description: The previous `nextCursor`. Absent or empty starts from the first record.
          allowEmptyValue: true
          schema: { type: string, maxLength: 64 }
      responses:
        '200':
          description: One page of changes.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PullResponse' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /sync/changes:
    get:
      operationId: watchChanges
      summary: Opens a WebSocket that sends a `ChangeNotification` when another device has pushed.
      description: |
        A client that cannot set the `Authorization` header passes the token as subprotocols:
        `new WebSocket(url, ['bearer', token])`.
      responses:
        '101': { description: The connection is now a WebSocket. }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /photos/{photoId}:
    put:
      operationId: uploadPhoto
      summary: Stores a JPEG, PNG or WebP photo of up to 4 MiB. Idempotent.
      description: 'Errors: 404 `feature_unavailable`, 413 `payload_too_large`, 415 `unsupported_media_type`, 429 `rate_limited`.'
      x-max-body-bytes: 4210688
      parameters:
        - $ref: '#/components/parameters/PhotoId'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image]
              properties:
                image: { type: string, format: binary, x-go-type: '[]byte' }
      responses:
        '204': { description: The photo was stored. }
        default: { $ref: '#/components/responses/ErrorResponse' }
    get:
      operationId: downloadPhoto
      summary: Returns one of the owner's photos.
      description: 'Errors: 404 `not_found` (also before the upload has finished) or `feature_unavailable`.'
      parameters:
        - $ref: '#/components/parameters/PhotoId'
      responses:
        '200':
          description: The photo.
          content:
            image/*:
              schema: { type: string, format: binary }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /backup/email:
    get:
      operationId: getBackupEmail
      summary: Returns the address that receives the monthly `BackupFile`.
      responses:
        '200':
          description: The subscription. `email` is null when there is none.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupEmailStatus' }
        default: { $ref: '#/components/responses/ErrorResponse' }
    delete:
      operationId: deleteBackupEmail
      summary: Stops the monthly email. Idempotent.
      responses:
        '204': { description: There is no subscription any more. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /backup/email/request:
    post:
      operationId: requestBackupEmailCode
      summary: Sends a 6-digit verification code to an address.
      description: 'Errors: 400 `invalid_email`, 404 `feature_unavailable`, 429 `rate_limited` or `code_locked`, 503 `delivery_failed`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BackupEmailRequest' }
      responses:
        '204': { description: The code was sent. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /backup/email/verify:
    post:
      operationId: verifyBackupEmailCode
      summary: Subscribes the address that received the code. The first backup follows within an hour.
      description: 'Errors: 400 `code_incorrect` or `code_expired`, 404 `feature_unavailable`, 429 `code_locked`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/BackupEmailVerification' }
      responses:
        '200':
          description: The new subscription.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BackupEmailStatus' }
        default: { $ref: '#/components/responses/ErrorResponse' }

  /account:
    delete:
      operationId: deleteAccount
      summary: Deletes the owner's records, devices, photos and backup address.
      responses:
        '204': { description: The account was deleted. }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /account/deletion:
    get:
      operationId: getDeletionPage
      summary: The web page that deletes an account by phone and code.
      security: []
      parameters:
        - $ref: '#/components/parameters/PageLanguage'
      responses:
        default: { $ref: '#/components/responses/PageResponse' }
    post:
      operationId: submitDeletionForm
      summary: Sends a code to `phone` or, given `code`, deletes the account.
      security: []
      parameters:
        - $ref: '#/components/parameters/PageLanguage'
      requestBody:
        required: true
        content:
          application/x-www-form-urlencoded:
            schema:
              type: object
              required: [phone]
              properties:
                phone: { type: string }
                code: { type: string }
      responses:
        default: { $ref: '#/components/responses/PageResponse' }

  /ai/voice-parse:
    post:
      operationId: parseVoice
      summary: Extracts the fields of a work session from a transcript.
      description: 'Errors: 429 `rate_limited`.'
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/VoiceParseRequest' }
      responses:
        '200':
          description: The stated fields. An empty object means that nothing was understood.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ExtractedSession' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /ai/scan:
    post:
      operationId: scanDocument
      summary: Extracts the fields of a fuel bill or a job slip from a JPEG, PNG or WebP image.
      description: |
        Errors: 404 `feature_unavailable` (Tesseract is not installed), 413 `payload_too_large` (over 8 MiB or
        40 megapixels), 415 `unsupported_media_type`, 429 `rate_limited`, 503 `service_unavailable` (busy), 504 `timeout`.
      x-max-body-bytes: 8404992
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required: [image, documentType]
              properties:
                image: { type: string, format: binary, x-go-type: '[]byte' }
                documentType: { type: string, enum: [fuel_bill, job_slip] }
                language: { $ref: '#/components/schemas/Language' }
      responses:
        '200':
          description: The readable fields. An empty `fuelBill` or `session` means that nothing was readable.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/ScanResult' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /ai/advisor:
    post:
      operationId: askAdvisor
      summary: Answers a question about the owner's tractors and implements.
      description: 'Errors: 429 `rate_limited`, 503 `service_unavailable` (the language model failed).'
      x-max-body-bytes: 262144
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AdvisorRequest' }
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AdvisorAnswer' }
        default: { $ref: '#/components/responses/ErrorResponse' }
  /ai/audit:
    post:
      operationId: auditBusiness
      summary: Ranks three to five tips from the owner's own figures.
      description: 'Errors: 429 `rate_limited`.'
      x-max-body-bytes: 65536
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/AuditRequest' }
      responses:
        '200':
          description: The tips.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AuditReport' }
        default: { $ref: '#/components/responses/ErrorResponse' }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    FormatVersion:
      name: X-Format-Version
      in: header
      description: The record format of the app. Absent means 1.
      schema: { type: integer, minimum: 1, maximum: 1000 }
    PhotoId: { name: photoId, in: path, required: true, schema: { $ref: '#/components/schemas/Id' } }
    PageLanguage:
      name: language
      in: query
      description: Absent selects by `Accept-Language`.
      schema: { $ref: '#/components/schemas/Language' }

  responses:
    ErrorResponse:
      description: Every failure. A 429 also has a `Retry-After` header.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
    HealthResponse:
      description: The check passed.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Health' }
    PageResponse:
      description: An HTML page, or an error for a request that the page cannot have sent.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/ApiError' }
        text/html:
          schema: { type: string }

  schemas:
    ErrorCode:
      type: string
      enum:
        - invalid_request
        - invalid_record
        - invalid_phone
        - invalid_email
        - country_not_allowed
        - code_incorrect
        - code_expired
        - code_locked
        - unauthorized
        - not_found
        - feature_unavailable
        - method_not_allowed
        - payload_too_large
        - unsupported_media_type
        - upgrade_required
        - rate_limited
        - delivery_failed
        - service_unavailable
        - timeout
        - internal_error
    ApiError:
      type: object
      required: [code, message]
      properties:
        code: { $ref: '#/components/schemas/ErrorCode' }
        message:
          {
            type: string,
            description: Technical English for developers. The app shows its own text for `code`.,
          }
        field: { type: string, description: 'The invalid input, such as `payload.amountPaise`.' }
        remainingAttempts: { type: integer, description: Set with `code_incorrect`. }
        retryAfterSeconds: { type: integer, description: Set with `rate_limited` and `code_locked`. }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }
    Capabilities:
      type: object
      required: [photos, backupEmail]
      properties:
        photos: { type: boolean }
        backupEmail: { type: boolean }
    Language: { type: string, enum: [hi, en, mr, gu, pa, bn, ta, te, kn, es] }
    OneTimeCode: { type: string, pattern: '^\d{6}$', example: '123456' }

    OtpRequest:
      type: object
      required: [phone]
      properties:
        phone: { type: string, maxLength: 32, example: '+919876543210' }
    OtpVerification:
      type: object
      required: [phone, code]
      properties:
        phone: { type: string, maxLength: 32, example: '+919876543210' }
        code: { $ref: '#/components/schemas/OneTimeCode' }
        deviceName: { type: string, maxLength: 100, pattern: '^[^\x00-\x1f]*$' }
    SignInResponse:
      type: object
      required: [token, ownerId]
      properties:
        token: { type: string }
        ownerId: { $ref: '#/components/schemas/Id' }
        restoredAt:
          description: When the database was last restored from a dump. On a new value, push every record again.
          type: string
          format: date-time
          x-go-type: string
    RefreshResponse:
      type: object
      required: [token]
      properties:
        token: { type: string }
    Device:
      type: object
      required: [id, name, createdAt, lastSeenAt, isCurrent]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { type: string, description: Empty when the sign-in had no `deviceName`. }
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        lastSeenAt: { $ref: '#/components/schemas/Timestamp' }
        isCurrent: { type: boolean }
    DeviceList:
      type: object
      required: [devices]
      properties:
        devices: { type: array, items: { $ref: '#/components/schemas/Device' } }

    BackupEmailRequest:
      type: object
      required: [email, language]
      properties:
        email: { type: string, maxLength: 254, example: owner@example.com }
        language: { $ref: '#/components/schemas/Language' }
    BackupEmailVerification:
      type: object
      required: [code, language]
      properties:
        code: { $ref: '#/components/schemas/OneTimeCode' }
        language: { $ref: '#/components/schemas/Language' }
    BackupEmailStatus:
      type: object
      required: [email, lastSentAt]
      properties:
        email: { type: string, nullable: true }
        lastSentAt: { $ref: '#/components/schemas/NullableTimestamp' }
    BackupFile:
      description: The UTF-8 JSON file that the app exports and restores, and that the server emails.
      type: object
      required: [format, formatVersion, exportedAt, ownerId, records]
      properties:
        format: { type: string, enum: [halbahi-backup] }
        formatVersion: { type: integer, minimum: 1 }
        exportedAt: { $ref: '#/components/schemas/Timestamp' }
        ownerId: { $ref: '#/components/schemas/NullableId' }
        records:
          description: Every record, deleted ones included.
          type: array
          items: { $ref: '#/components/schemas/SyncRecord' }

    EntityType:
      description: The payload of type `fuelFill` has the schema `FuelFillPayload`, and so on.
      type: string
      enum:
        - profile
        - farmer
        - tractor
        - implement
        - driver
        - workSession
        - payment
        - farmerAdjustment
        - fuelFill
        - fuelAlertDismissal
        - maintenanceTask
        - serviceRecord
        - expense
        - shiftSettlement
        - driverEntry
        - contract
        - loan
        - creditSnapshot
    SyncRecord:
      type: object
      required: [id, entityType, createdAt, updatedAt, deleted, payload]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        entityType:
          description: An `EntityType`. Any other value rejects this record and not its batch.
          type: string
          maxLength: 64
          example: farmer
        createdAt: { $ref: '#/components/schemas/Timestamp' }
        updatedAt: { $ref: '#/components/schemas/Timestamp' }
        deleted: { type: boolean }
        payload: { type: object, additionalProperties: true, x-go-type: json.RawMessage }
    PushRecord:
      allOf:
        - $ref: '#/components/schemas/SyncRecord'
        - type: object
          required: [baseVersion]
          properties:
            baseVersion:
              description: The server version that this edit started from; 0 for a new record.
              type: integer
              minimum: 0
              maximum: 2147483647
    ServerRecord:
      allOf:
        - $ref: '#/components/schemas/SyncRecord'
        - type: object
          required: [version]
          properties:
            version: { type: integer, minimum: 1 }
    PushRequest:
      type: object
      required: [records]
      properties:
        records: { type: array, maxItems: 500, items: { $ref: '#/components/schemas/PushRecord' } }
    PushStatus: { type: string, enum: [accepted, conflict, rejected] }
    PushResult:
      description: '`accepted` has `version`, `conflict` has `serverRecord`, and `rejected` has `error`.'
      type: object
      required: [id, status]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        status: { $ref: '#/components/schemas/PushStatus' }
        version: { type: integer }
        serverRecord: { $ref: '#/components/schemas/ServerRecord' }
        error: { $ref: '#/components/schemas/ApiError' }
    PushResponse:
      type: object
      required: [results]
      properties:
        results: { type: array, items: { $ref: '#/components/schemas/PushResult' } }
    PullResponse:
      type: object
      required: [records, nextCursor, hasMore]
      properties:
        records: { type: array, items: { $ref: '#/components/schemas/ServerRecord' } }
        nextCursor: { type: string, description: Opaque. Store it unchanged and send it as `since`. }
        hasMore: { type: boolean }
    ChangeNotification:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [changed] }

    # Assistant.
    VoiceParseRequest:
      type: object
      required: [text, language]
      properties:
        text: { type: string, minLength: 1, maxLength: 2000, example: Ramesh rotavator 3 acre 1200 }
        language: { $ref: '#/components/schemas/Language' }
    ExtractedSession:
      type: object
      description: |
        Only what was stated; nothing is derived. Unit `hour` has `durationMinutes` in place of `quantity`.
        A price is `ratePaise` (per unit) or `totalPaise` (the whole job; the usual case with unit `fixed`).
      properties:
        farmerName: { $ref: '#/components/schemas/Name' }
        implementKind: { $ref: '#/components/schemas/ImplementKind' }
        unit: { $ref: '#/components/schemas/Unit' }
        quantity: { $ref: '#/components/schemas/Quantity' }
        durationMinutes: { type: integer, minimum: 1, maximum: 600000 }
        ratePaise: { $ref: '#/components/schemas/PositivePaise' }
        totalPaise: { $ref: '#/components/schemas/PositivePaise' }
        daysAgo: { type: integer, minimum: 0, maximum: 366, description: 0 is today and 1 is yesterday. }
        date: { $ref: '#/components/schemas/CalendarDate' }
    ExtractedFuelBill:
      type: object
      properties:
        litres: { $ref: '#/components/schemas/Quantity' }
        pricePerLitrePaise: { $ref: '#/components/schemas/PositivePaise' }
        totalPaise: { $ref: '#/components/schemas/PositivePaise' }
        date: { $ref: '#/components/schemas/CalendarDate' }
    ScanResult:
      type: object
      description: Has `fuelBill` or `session`, according to `documentType`. A fuel bill's fields are also at the top level.
      required: [lowConfidenceFields]
      properties:
        litres: { $ref: '#/components/schemas/Quantity' }
        pricePerLitrePaise: { $ref: '#/components/schemas/PositivePaise' }
        totalPaise: { $ref: '#/components/schemas/PositivePaise' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        fuelBill: { $ref: '#/components/schemas/ExtractedFuelBill' }
        session: { $ref: '#/components/schemas/ExtractedSession' }
        lowConfidenceFields:
          type: array
          description: The returned fields that the owner must check.
          items:
            type: string
            enum:
              [
                litres,
                pricePerLitrePaise,
                totalPaise,
                date,
                farmerName,
                implementKind,
                unit,
                quantity,
                durationMinutes,
                ratePaise,
                daysAgo,
              ]
    AdvisorTopic: { type: string, enum: [implement_fit, diesel_use, break_even, high_diesel_use] }
    AdvisorRequest:
      type: object
      description: |
        A suggested question sends `topic`; a typed one sends `question`. The answer is about the horsepower or the
        tractor that the question names, else `tractorId`, else the first tractor. It covers `implementKind` or the
        implement that the question names, else the first four `implements`, so send the most used first.
      required: [language, tractors, implements]
      properties:
        language: { $ref: '#/components/schemas/Language' }
        question: { type: string, maxLength: 500 }
        topic: { $ref: '#/components/schemas/AdvisorTopic' }
        tractorId: { $ref: '#/components/schemas/NullableId' }
        implementKind: { $ref: '#/components/schemas/ImplementKind' }
        tractors: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/AdvisorTractor' } }
        implements: { type: array, maxItems: 100, items: { $ref: '#/components/schemas/AdvisorImplement' } }
        dieselPricePaise: { $ref: '#/components/schemas/NullablePaise' }
        dailyWagePaise: { $ref: '#/components/schemas/NullablePaise' }
        history:
          type: array
          description: The latest exchanges as the owner read them, oldest first. Only a language model uses them.
          maxItems: 6
          items:
            type: object
            required: [question, answer]
            properties:
              question: { type: string, maxLength: 500 }
              answer: { type: string, maxLength: 2000 }
    AdvisorTractor:
      type: object
      required: [id, name, hp]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        hp: { type: integer, minimum: 1, maximum: 1000 }
        litresPerHour:
          {
            type: number,
            minimum: 0,
            maximum: 100000000,
            nullable: true,
            description: Of the latest fuel interval.,
          }
        baselineLitresPerHour: { type: number, minimum: 0, maximum: 100000000, nullable: true }
        overdueTaskCount: { type: integer, minimum: 0 }
    AdvisorImplement:
      type: object
      required: [kind]
      properties:
        kind: { $ref: '#/components/schemas/ImplementKind' }
        size: { $ref: '#/components/schemas/NullableName' }
        defaultUnit: { $ref: '#/components/schemas/Unit' }
        defaultRatePaise: { $ref: '#/components/schemas/NullablePaise' }
    AdvisorAnswer:
      type: object
      required: [messages]
      properties:
        topic: { $ref: '#/components/schemas/AdvisorTopic' }
        tractorId: { $ref: '#/components/schemas/Id' }
        messages: { type: array, items: { $ref: '#/components/schemas/AdvisorMessage' } }
        text: { type: string, description: Plain text from a language model. `messages` is then empty. }
    AdvisorMessage:
      type: object
      required: [key, parameters]
      properties:
        key: { $ref: '#/components/schemas/AdvisorMessageKey' }
        parameters: { $ref: '#/components/schemas/AdvisorMessageParameters' }
    AdvisorMessageKey:
      type: string
      description: |
        What each message says. Every parameter in braces is present.
        - `outOfScope`: I cannot answer that. I know implement size, diesel use, rates and causes of high use.
        - `needsTractor`: Add a tractor, or give its HP in the question.
        - `estimateNote`: These are estimates; soil, depth and driving change them.
        - `implementFits`: A {size} {sizeUnit} {implementKind} needs about {requiredHp} HP, so {hp} HP is enough.
        - `implementMarginal`: A {size} {sizeUnit} {implementKind} needs about {requiredHp} HP; {hp} HP manages only in light soil.
        - `implementOverloaded`: A {size} {sizeUnit} {implementKind} needs about {requiredHp} HP and overloads {hp} HP.
        - `recommendedSize`: {hp} HP suits a {implementKind} of up to {size} {sizeUnit}.
        - `tractorTooSmall`: The smallest {implementKind} needs about {requiredHp} HP, more than {hp} HP.
        - `dieselPerHour`: A {implementKind} on {hp} HP uses about {litresPerHour} L an hour.
        - `dieselPerAcre`: A {implementKind} on {hp} HP uses about {litresPerHour} L an hour, {litresPerAcre} L an acre.
        - `notMeasured`: Record two full tanks with the hour meter to measure this tractor.
        - `measuredNormal`: The measured {litresPerHour} L/h is normal; about {expectedLitresPerHour} is expected.
        - `measuredHigh`: The measured {litresPerHour} L/h is above the expected {expectedLitresPerHour}: {costPaise} extra an hour.
        - `breakEvenRate`: The {implementKind} costs {costPaise} per {unit}; charge {ratePaise} for a fair profit.
        - `rateBelowCost`: Your {implementKind} rate of {ratePaise} per {unit} is below the cost of {costPaise}.
        - `costBasis`: Counts diesel at {dieselPricePaise} a litre, a driver at {dailyWagePaise} a day, repairs and wear.
        - `causeOverdueService`: {count} services are overdue.
        - `causeOverload`: The {implementKind} needs about {requiredHp} HP, which strains {hp} HP.
        - `causeLeakOrTheft`: No work explains this much: check for a leak, a missed entry or diesel being taken.
        - `causeHeavyWork`: Hard or wet soil, deep work and slipping tyres use more.
        - `causeAirFilter`: Clean the air filter; with black smoke, have the injectors checked.
        - `causeDriving`: Use a higher gear at lower engine speed, and do not idle.
      enum:
        [
          outOfScope,
          needsTractor,
          estimateNote,
          implementFits,
          implementMarginal,
          implementOverloaded,
          recommendedSize,
          tractorTooSmall,
          dieselPerHour,
          dieselPerAcre,
          notMeasured,
          measuredNormal,
          measuredHigh,
          breakEvenRate,
          rateBelowCost,
          costBasis,
          causeOverdueService,
          causeOverload,
          causeLeakOrTheft,
          causeHeavyWork,
          causeAirFilter,
          causeDriving,
        ]
    AdvisorMessageParameters:
      type: object
      properties:
        implementKind: { $ref: '#/components/schemas/ImplementKind' }
        size: { type: number }
        sizeUnit: { type: string, enum: [feet, tynes, bottoms, tonnes, quintalsPerHour] }
        hp: { type: integer }
        requiredHp: { type: integer }
        litresPerHour: { type: number }
        expectedLitresPerHour: { type: number }
        litresPerAcre: { type: number }
        unit: { type: string, enum: [acre, hour] }
        costPaise: { $ref: '#/components/schemas/TotalPaise' }
        ratePaise: { $ref: '#/components/schemas/TotalPaise' }
        dieselPricePaise: { $ref: '#/components/schemas/Paise' }
        dailyWagePaise: { $ref: '#/components/schemas/Paise' }
        count: { type: integer }
    AuditRequest:
      type: object
      description: Sums and interval counts cover the last 12 months. Balances are as of today.
      required:
        [
          language,
          scoreParts,
          revenuePaise,
          costsPaise,
          dieselCostPaise,
          writeOffsPaise,
          outstandingPaise,
          outstandingOver60DaysPaise,
          hasUpiId,
          fuelIntervalCount,
          overdueTaskCount,
        ]
      properties:
        language: { $ref: '#/components/schemas/Language' }
        scoreParts: { type: array, maxItems: 5, items: { $ref: '#/components/schemas/FleetScorePart' } }
        revenuePaise: { type: integer, format: int64, minimum: -9007199254740991, maximum: 9007199254740991 }
        costsPaise: { $ref: '#/components/schemas/TotalPaise' }
        dieselCostPaise: { $ref: '#/components/schemas/TotalPaise' }
        writeOffsPaise: { $ref: '#/components/schemas/TotalPaise' }
        outstandingPaise: { $ref: '#/components/schemas/TotalPaise' }
        outstandingOver60DaysPaise: { $ref: '#/components/schemas/TotalPaise' }
        outstandingWithoutPhonePaise: { $ref: '#/components/schemas/TotalPaise' }
        cashWithDriversPaise: { $ref: '#/components/schemas/TotalPaise' }
        hasUpiId: { type: boolean }
        fuelIntervalCount: { type: integer, minimum: 0 }
        overdueTaskCount: { type: integer, minimum: 0 }
        largestDebtor: { $ref: '#/components/schemas/AuditExposure' }
        fuelAlerts: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/AuditExposure' } }
    FleetScorePart:
      type: object
      required: [name, weight, ratio]
      properties:
        name: { type: string, enum: [recovery, recentDues, profitMargin, fuel, maintenance] }
        weight: { type: number, minimum: 0, maximum: 100 }
        ratio: { type: number, minimum: 0, maximum: 1, nullable: true }
    AuditExposure:
      type: object
      description: A farmer with their balance, or the tractor of one open fuel alert with the cost of the extra diesel.
      required: [id, name, amountPaise]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        name: { $ref: '#/components/schemas/Name' }
        amountPaise: { $ref: '#/components/schemas/TotalPaise' }
    AuditReport:
      type: object
      required: [tips]
      properties:
        tips: { type: array, minItems: 3, maxItems: 5, items: { $ref: '#/components/schemas/AuditTip' } }
        summary: { type: string, description: Plain text. Present only with a language model. }
    AuditTip:
      type: object
      required: [key, stakePaise, isEstimate, screen, parameters]
      properties:
        key: { $ref: '#/components/schemas/AuditTipKey' }
        stakePaise: { $ref: '#/components/schemas/TotalPaise' }
        isEstimate: { type: boolean, description: False when the stake is a figure from the ledger. }
        screen: { $ref: '#/components/schemas/AuditScreen' }
        targetId: { $ref: '#/components/schemas/Id' }
        scoreGain: { type: integer, description: The most fleet score points that the tip can restore. }
        parameters:
          type: object
          properties:
            name: { $ref: '#/components/schemas/Name' }
            count: { type: integer }
            percent: { type: integer }
    AuditScreen:
      type: string
      description: Where a tip is acted on. `targetId` is the farmer for `farmer_ledger`, and the tractor, if any, for `fuel`.
      enum:
        [
          collection_list,
          farmer_ledger,
          farmers,
          drivers,
          business_profile,
          fuel,
          maintenance,
          fleet,
          contracts,
          session_form,
          expenses,
          credit_dossier,
        ]
    AuditTipKey:
      type: string
      description: |
        What each tip says. Every parameter in braces is present and above 0. `stakePaise` can be 0 for a key that does not name it.
        - `collectOldDues`: Collect {stakePaise} that has been due for more than 60 days.
        - `remindRecentDues`: Send reminders for {stakePaise} of newer dues before they age.
        - `callLargestDebtor`: {name} owes {stakePaise}, {percent}% of all dues.
        - `addPhoneNumbers`: Farmers without a phone number owe {stakePaise}; add numbers to remind them.
        - `collectDriverCash`: Drivers hold {stakePaise} of your cash.
        - `checkFuelAlert`: The tractor {name} used {stakePaise} of extra diesel.
        - `takeTokenAdvances`: {stakePaise} was written off; take a token before large jobs.
        - `raiseRates`: The margin is thin; rates {percent}% higher would add about {stakePaise}.
        - `doOverdueService`: {count} services are overdue, which wastes diesel.
        - `recordFullTanks`: Record full tanks with the hour meter to notice diesel losses.
        - `addUpiId`: Add a UPI ID so that farmers can pay from a reminder.
        - `recordSessions`: Record every job on the day.
        - `recordExpenses`: Record spares and wages, so that the profit is true.
        - `bookContracts`: Book the next season's work with a token.
        - `prepareDossier`: Show the credit dossier when asking for a loan.
      enum:
        [
          collectOldDues,
          remindRecentDues,
          callLargestDebtor,
          addPhoneNumbers,
          collectDriverCash,
          checkFuelAlert,
          takeTokenAdvances,
          raiseRates,
          doOverdueService,
          recordFullTanks,
          addUpiId,
          recordSessions,
          recordExpenses,
          bookContracts,
          prepareDossier,
        ]

    # Field types. They mirror the app's domain/entities/fields.ts.
    Id:
      type: string
      pattern: '^[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}$'
      example: 0b8f1c1e-6f0a-4c56-9a53-3d2f6a7b8c9d
    Name: { type: string, minLength: 1, maxLength: 100 }
    Note: { type: string, maxLength: 2000 }
    Paise: { type: integer, format: int64, minimum: 0, maximum: 10000000000 }
    PositivePaise: { type: integer, format: int64, minimum: 1, maximum: 10000000000 }
    TotalPaise: { type: integer, format: int64, minimum: 0, maximum: 9007199254740991 }
    CalendarDate: { type: string, format: date, x-go-type: string, example: '2026-06-15' }
    Timestamp: { type: string, format: date-time, x-go-type: string, example: '2026-06-15T08:30:00.000Z' }
    Phone: { type: string, pattern: '^\+[1-9]\d{6,14}$', example: '+919876543210' }
    Decimal: { type: string, pattern: '^\d{1,6}(\.\d{1,3})?$', example: '2.5' }
    Quantity:
      description: A `Decimal` above 0 and at most 10000.
      type: string
      maxLength: 10
      pattern: '^0*(10000(\.0{1,3})?|[1-9]\d{0,3}(\.\d{1,3})?|0\.([1-9]\d{0,2}|0[1-9]\d?|00[1-9]))$'
      example: '2.5'
    Unit: { type: string, enum: [acre, hour, bigha, guntha, hectare, trip, kanal, quintal, bale, fixed] }
    ImplementKind:
      type: string
      enum: [rotavator, cultivator, trolley, thresher, plough, laser_leveler, harvester, baler, custom]
    ExpenseCategory: { type: string, enum: [diesel, spares, service, wages, other] }
    NullableId: { nullable: true, allOf: [{ $ref: '#/components/schemas/Id' }] }
    NullableName: { nullable: true, allOf: [{ $ref: '#/components/schemas/Name' }] }
    NullableNote: { nullable: true, allOf: [{ $ref: '#/components/schemas/Note' }] }
    NullablePaise: { nullable: true, allOf: [{ $ref: '#/components/schemas/Paise' }] }
    NullableCalendarDate: { nullable: true, allOf: [{ $ref: '#/components/schemas/CalendarDate' }] }
    NullableTimestamp: { nullable: true, allOf: [{ $ref: '#/components/schemas/Timestamp' }] }
    NullablePhone: { nullable: true, allOf: [{ $ref: '#/components/schemas/Phone' }] }
    NullableDecimal: { nullable: true, allOf: [{ $ref: '#/components/schemas/Decimal' }] }
    NullableQuantity: { nullable: true, allOf: [{ $ref: '#/components/schemas/Quantity' }] }

    # Entity payloads. They mirror the app's domain/entities/.
    ProfilePayload:
      type: object
      required: [currency]
      properties:
        businessName: { $ref: '#/components/schemas/NullableName' }
        ownerName: { $ref: '#/components/schemas/NullableName' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        address: { $ref: '#/components/schemas/NullableNote' }
        upiId: { $ref: '#/components/schemas/NullableName' }
        bighaSquareFeet: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        currency: { type: string, enum: [INR] }
    FarmerPayload:
      type: object
      required: [name, archived]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        fatherName: { $ref: '#/components/schemas/NullableName' }
        village: { $ref: '#/components/schemas/NullableName' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        archived: { type: boolean }
        reminderAt: { $ref: '#/components/schemas/NullableTimestamp' }
    TractorPayload:
      type: object
      required: [name, hp, initialHourMeter, archived]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        hp: { type: integer, minimum: 1, maximum: 1000 }
        regNo: { $ref: '#/components/schemas/NullableName' }
        initialHourMeter: { $ref: '#/components/schemas/Decimal' }
        archived: { type: boolean }
    ImplementPayload:
      type: object
      required: [kind, defaultUnit, archived]
      properties:
        name: { $ref: '#/components/schemas/NullableName' }
        kind: { $ref: '#/components/schemas/ImplementKind' }
        size: { $ref: '#/components/schemas/NullableName' }
        defaultUnit: { $ref: '#/components/schemas/Unit' }
        defaultRatePaise: { $ref: '#/components/schemas/NullablePaise' }
        archived: { type: boolean }
    DriverPayload:
      type: object
      required: [name, archived]
      properties:
        name: { $ref: '#/components/schemas/Name' }
        phone: { $ref: '#/components/schemas/NullablePhone' }
        dailyWagePaise: { $ref: '#/components/schemas/NullablePaise' }
        archived: { type: boolean }
    WorkSessionPayload:
      type: object
      required: [farmerId, date, unit, ratePaise, amountPaise, source]
      properties:
        farmerId: { $ref: '#/components/schemas/Id' }
        tractorId: { $ref: '#/components/schemas/NullableId' }
        implementId: { $ref: '#/components/schemas/NullableId' }
        driverId: { $ref: '#/components/schemas/NullableId' }
        contractId: { $ref: '#/components/schemas/NullableId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        unit: { $ref: '#/components/schemas/Unit' }
        quantity: { $ref: '#/components/schemas/NullableQuantity' }
        durationMinutes: { type: integer, minimum: 1, maximum: 600000, nullable: true }
        ratePaise: { $ref: '#/components/schemas/Paise' }
        amountPaise: { $ref: '#/components/schemas/Paise' }
        source: { type: string, enum: [manual, voice, scan] }
        note: { $ref: '#/components/schemas/NullableNote' }
      description: Unit `hour` requires `durationMinutes`; every other unit requires `quantity`.
    PaymentPayload:
      type: object
      required: [farmerId, amountPaise, mode, date]
      properties:
        farmerId: { $ref: '#/components/schemas/Id' }
        amountPaise: { $ref: '#/components/schemas/PositivePaise' }
        mode: { type: string, enum: [cash, upi, bank, in_kind] }
        date: { $ref: '#/components/schemas/CalendarDate' }
        reference: { $ref: '#/components/schemas/NullableName' }
        sessionId: { $ref: '#/components/schemas/NullableId' }
        contractId: { $ref: '#/components/schemas/NullableId' }
        milestoneId: { $ref: '#/components/schemas/NullableId' }
    FarmerAdjustmentPayload:
      type: object
      required: [farmerId, kind, amountPaise, date]
      properties:
        farmerId: { $ref: '#/components/schemas/Id' }
        kind: { type: string, enum: [opening_due, discount, write_off, refund] }
        amountPaise: { $ref: '#/components/schemas/PositivePaise' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        note: { $ref: '#/components/schemas/NullableNote' }
    FuelFillPayload:
      type: object
      required:
        [tractorId, date, litres, pricePerLitrePaise, totalPaise, fullTank, isAfterMissedFill, isNewMeter]
      properties:
        tractorId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        litres: { $ref: '#/components/schemas/Quantity' }
        pricePerLitrePaise: { $ref: '#/components/schemas/Paise' }
        totalPaise: { $ref: '#/components/schemas/Paise' }
        hourMeter: { $ref: '#/components/schemas/NullableDecimal' }
        fullTank: { type: boolean }
        isAfterMissedFill: { type: boolean }
        isNewMeter: { type: boolean }
        photoId: { $ref: '#/components/schemas/NullableId' }
        paymentId: { $ref: '#/components/schemas/NullableId' }
    FuelAlertDismissalPayload:
      type: object
      required: [tractorId, fromFillId, toFillId]
      properties:
        tractorId: { $ref: '#/components/schemas/Id' }
        fromFillId: { $ref: '#/components/schemas/Id' }
        toFillId: { $ref: '#/components/schemas/Id' }
    MaintenanceTaskPayload:
      type: object
      required: [tractorId, type, lastDoneAt, lastDoneHours]
      properties:
        tractorId: { $ref: '#/components/schemas/Id' }
        type: { type: string, enum: [engine_oil, hydraulic_filter, greasing, custom] }
        label: { $ref: '#/components/schemas/NullableName' }
        intervalHours: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        intervalDays: { type: integer, minimum: 1, maximum: 100000, nullable: true }
        lastDoneAt: { $ref: '#/components/schemas/CalendarDate' }
        lastDoneHours: { $ref: '#/components/schemas/Decimal' }
    ServiceRecordPayload:
      type: object
      required: [taskId, date]
      properties:
        taskId: { $ref: '#/components/schemas/Id' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        hourMeter: { $ref: '#/components/schemas/NullableDecimal' }
        expenseId: { $ref: '#/components/schemas/NullableId' }
    ExpensePayload:
      type: object
      required: [category, amountPaise, date]
      properties:
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amountPaise: { $ref: '#/components/schemas/PositivePaise' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        tractorId: { $ref: '#/components/schemas/NullableId' }
        driverId: { $ref: '#/components/schemas/NullableId' }
        fuelFillId: { $ref: '#/components/schemas/NullableId' }
        note: { $ref: '#/components/schemas/NullableNote' }
    ExpenseLine:
      type: object
      required: [id, category, amountPaise]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        label: { $ref: '#/components/schemas/NullableName' }
        category: { $ref: '#/components/schemas/ExpenseCategory' }
        amountPaise: { $ref: '#/components/schemas/PositivePaise' }
        fuelFillId: { $ref: '#/components/schemas/NullableId' }
        expenseId: { $ref: '#/components/schemas/NullableId' }
    CollectionLine:
      type: object
      required: [id, farmerId, amountPaise]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        farmerId: { $ref: '#/components/schemas/Id' }
        amountPaise: { $ref: '#/components/schemas/PositivePaise' }
        paymentId: { $ref: '#/components/schemas/NullableId' }
    ShiftSettlementPayload:
      type: object
      required: [driverId, date, cashCollectedPaise, cashHandedOverPaise, expenses, collections]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        tractorId: { $ref: '#/components/schemas/NullableId' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        cashCollectedPaise: { $ref: '#/components/schemas/Paise' }
        cashHandedOverPaise: { $ref: '#/components/schemas/Paise' }
        expenses: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/ExpenseLine' } }
        collections: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/CollectionLine' } }
    DriverEntryPayload:
      type: object
      required: [driverId, kind, amountPaise, date]
      properties:
        driverId: { $ref: '#/components/schemas/Id' }
        settlementId: { $ref: '#/components/schemas/NullableId' }
        kind: { type: string, enum: [wage, payout, handover] }
        amountPaise: { $ref: '#/components/schemas/PositivePaise' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        note: { $ref: '#/components/schemas/NullableNote' }
    Milestone:
      type: object
      required: [id, title, percent, dueDate]
      properties:
        id: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Name' }
        percent: { $ref: '#/components/schemas/Decimal' }
        dueDate: { $ref: '#/components/schemas/CalendarDate' }
        doneDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        billedPaise: { $ref: '#/components/schemas/NullablePaise' }
    ContractPayload:
      type: object
      required:
        [
          farmerId,
          title,
          date,
          area,
          unit,
          totalValuePaise,
          tokenAdvancePaise,
          dieselSupplier,
          status,
          milestones,
        ]
      properties:
        farmerId: { $ref: '#/components/schemas/Id' }
        title: { $ref: '#/components/schemas/Name' }
        scope: { $ref: '#/components/schemas/NullableNote' }
        landDescription: { $ref: '#/components/schemas/NullableNote' }
        date: { $ref: '#/components/schemas/CalendarDate' }
        area: { $ref: '#/components/schemas/Quantity' }
        unit: { $ref: '#/components/schemas/Unit' }
        totalValuePaise: { $ref: '#/components/schemas/PositivePaise' }
        tokenAdvancePaise: { $ref: '#/components/schemas/Paise' }
        dieselSupplier: { type: string, enum: [owner, farmer] }
        status: { type: string, enum: [draft, locked, closed, defaulted, cancelled] }
        milestones: { type: array, maxItems: 50, items: { $ref: '#/components/schemas/Milestone' } }
        closureDate: { $ref: '#/components/schemas/NullableCalendarDate' }
        closingChargePaise: { $ref: '#/components/schemas/NullablePaise' }
    LoanPayload:
      type: object
      required: [lender, instalmentPaise, frequency, outstandingPaise, isClosed]
      properties:
        lender: { $ref: '#/components/schemas/Name' }
        instalmentPaise: { $ref: '#/components/schemas/PositivePaise' }
        frequency: { type: string, enum: [monthly, quarterly, half_yearly, yearly] }
        outstandingPaise: { $ref: '#/components/schemas/Paise' }
        isClosed: { type: boolean }
    CreditSnapshotPayload:
      type: object
      required: [date, score, turnover12mPaise, recoveryRate, borrowingPowerPaise]
      properties:
        date: { $ref: '#/components/schemas/CalendarDate' }
        score: { type: integer, minimum: 300, maximum: 900 }
        turnover12mPaise: { $ref: '#/components/schemas/TotalPaise' }
        recoveryRate: { type: number, minimum: 0, maximum: 1 }
        dscr: { type: number, nullable: true }
        borrowingPowerPaise: { $ref: '#/components/schemas/TotalPaise' }
