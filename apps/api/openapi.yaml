openapi: 3.0.3
info:
  title: Tarifaro API
  version: 1.0.0
paths:
  /account:
    get:
      operationId: account_retrieve
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: account_partial_update
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAccountUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Account'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/deletion:
    post:
      operationId: account_deletion_create
      description: Revoke every token and link now, and schedule the removal of the
        account's data.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/export:
    get:
      operationId: account_export_retrieve
      description: Export all of the user's data as JSON, consumption CSV and files.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/zip:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/two-factor/disable:
    post:
      operationId: account_two_factor_disable_create
      description: Turn two-step verification off with an authenticator code or a
        recovery code.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TwoFactorCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/two-factor/enable:
    post:
      operationId: account_two_factor_enable_create
      description: Confirm the key with a code. The recovery codes are returned only
        this once.
      tags:
      - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TwoFactorCodeRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RecoveryCodes'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /account/two-factor/setup:
    post:
      operationId: account_two_factor_setup_create
      description: Generate the key for an authenticator app. Two-step verification
        stays off.
      tags:
      - account
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuthenticatorKey'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts:
    get:
      operationId: alerts_list
      description: List the newest 100 alerts.
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Alert'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/{alert_id}/read:
    post:
      operationId: alerts_read_create
      parameters:
      - in: path
        name: alert_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /alerts/read-all:
    post:
      operationId: alerts_read_all_create
      tags:
      - alerts
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /assistant:
    get:
      operationId: assistant_retrieve
      description: Give the link that opens the chat assistant, or null if none is
        configured.
      tags:
      - assistant
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AssistantLink'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/email-codes:
    post:
      operationId: auth_email_codes_create
      description: Email a six-digit sign-in code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailCodeRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/nonces:
    post:
      operationId: auth_nonces_create
      description: Issue the single-use nonce of a social sign-in.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/IssuedNonce'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/providers:
    get:
      operationId: auth_providers_list
      description: List the social providers that are configured, for each platform.
      tags:
      - auth
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ProviderClient'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/refresh:
    post:
      operationId: auth_refresh_create
      description: Exchange a refresh token for a new token pair.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sessions:
    post:
      operationId: auth_sessions_create
      description: Sign in with an emailed code. The first sign-in creates the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/sign-out:
    post:
      operationId: auth_sign_out_create
      description: Revoke the session's access and refresh tokens.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RefreshTokenRequest'
        required: true
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/social-sessions:
    post:
      operationId: auth_social_sessions_create
      description: Sign in with a provider's ID token. The first sign-in creates or
        joins the account.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SocialSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /auth/two-factor-sessions:
    post:
      operationId: auth_two_factor_sessions_create
      description: Answer a sign-in challenge with an authenticator code or a recovery
        code.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TwoFactorSignInRequest'
        required: true
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TokenPair'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bills:
    get:
      operationId: bills_list
      description: List a supply's bills, newest first, each checked against the meter.
      parameters:
      - in: query
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bills
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Bill'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: bills_create
      description: Save a bill, with its draft's file, to an existing supply or to
        a new one.
      tags:
      - bills
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bill'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bills/{bill_id}:
    get:
      operationId: bills_retrieve
      parameters:
      - in: path
        name: bill_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bills
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bill'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: bills_partial_update
      parameters:
      - in: path
        name: bill_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bills
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBillUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bill'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: bills_destroy
      parameters:
      - in: path
        name: bill_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bills
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bills/{bill_id}/file:
    get:
      operationId: bills_file_retrieve
      description: Download the uploaded file, unchanged.
      parameters:
      - in: path
        name: bill_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bills
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
            image/jpeg:
              schema:
                type: string
                format: binary
            image/png:
              schema:
                type: string
                format: binary
            image/webp:
              schema:
                type: string
                format: binary
            image/heic:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bills/{bill_id}/pages/{page_index}:
    get:
      operationId: bills_pages_retrieve
      description: Render a page of the file, counted from 0, so that the app needs
        no PDF viewer.
      parameters:
      - in: path
        name: bill_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: page_index
        schema:
          type: integer
        required: true
      tags:
      - bills
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            image/jpeg:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bills/drafts:
    post:
      operationId: bills_drafts_create
      description: Read a bill's QR code, PDF or photo. Nothing is saved as a bill
        until POST /bills.
      tags:
      - bills
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BillDraftCreateRequest'
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/BillDraftCreateRequest'
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillDraftResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /bills/drafts/{draft_id}:
    get:
      operationId: bills_drafts_retrieve
      parameters:
      - in: path
        name: draft_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - bills
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BillDraftResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /certificates/{certificate_id}/file:
    get:
      operationId: certificates_file_retrieve
      parameters:
      - in: path
        name: certificate_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - certificates
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /comparisons:
    post:
      operationId: comparisons_create
      description: Rank the eligible offers by what the supply's consumption would
        have cost.
      tags:
      - comparisons
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ComparisonRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ComparisonResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /consumption:
    get:
      operationId: consumption_retrieve
      description: Aggregate and price one month, year or billing period of readings.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: A day of the page.
      - in: query
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: view
        schema:
          enum:
          - month
          - year
          - bill
          type: string
          x-spec-enum-id: 3635d647c54f8aba
          default: month
          minLength: 1
      tags:
      - consumption
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsumptionResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /consumption/hours:
    get:
      operationId: consumption_hours_retrieve
      description: List the 23, 24 or 25 hours of a local day.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - consumption
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConsumptionDay'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /consumption/imports:
    post:
      operationId: consumption_imports_create
      description: Merge the hours of a CSV, Excel or ZIP file into a supply. A failure
        stores nothing.
      tags:
      - consumption
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/ConsumptionImportRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ImportSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /courses:
    get:
      operationId: courses_list
      description: List the courses with their lessons and the user's progress.
      parameters:
      - in: query
        name: locale
        schema:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
          minLength: 1
      tags:
      - courses
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/CourseDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /courses/{course_id}/attempts:
    post:
      operationId: courses_attempts_create
      description: Grade the quiz and explain each wrong answer. The best score is
        kept.
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QuizAttemptRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/QuizResult'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /courses/{course_id}/certificate:
    post:
      operationId: courses_certificate_create
      description: Store the PDF that the app printed for a passed course, replacing
        any earlier one.
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - courses
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: '#/components/schemas/CertificateUploadRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CertificateDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /courses/{course_id}/questions:
    get:
      operationId: courses_questions_list
      description: List the quiz's questions, without their answers.
      parameters:
      - in: path
        name: course_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: locale
        schema:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
          minLength: 1
      tags:
      - courses
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/QuizQuestion'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /faq:
    get:
      operationId: faq_list
      description: List the best matches of `q` or, without it, every entry by category.
      parameters:
      - in: query
        name: locale
        schema:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
          minLength: 1
      - in: query
        name: q
        schema:
          type: string
          default: ''
          maxLength: 200
      tags:
      - faq
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/FaqAnswer'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /guides:
    get:
      operationId: guides_list
      parameters:
      - in: query
        name: locale
        schema:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
          minLength: 1
      tags:
      - guides
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/GuideDetail'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /health:
    get:
      operationId: health_retrieve
      description: Report the state of each dependency; 503 if PostgreSQL or Redis
        is unreachable.
      tags:
      - health
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        '503':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Health'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /lessons/{lesson_id}/completion:
    put:
      operationId: lessons_completion_update
      parameters:
      - in: path
        name: lesson_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - lessons
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /logos/{file_name}:
    get:
      operationId: logos_retrieve
      description: Base of the views that need no token. Every other view requires
        one.
      parameters:
      - in: path
        name: file_name
        schema:
          type: string
          pattern: ^[\w.-]+$
        required: true
      tags:
      - logos
      responses:
        '200':
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /market-prices:
    get:
      operationId: market_prices_list
      description: List the hourly PVPC prices of today and, once published, tomorrow.
      parameters:
      - in: query
        name: province
        schema:
          type: string
          minLength: 1
          default: '28'
          pattern: ^[0-9]{2}$
        description: The first two digits of a postcode.
      tags:
      - market-prices
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/PriceDay'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /ping:
    get:
      operationId: ping_retrieve
      description: Tell the app that the API is reachable.
      tags:
      - ping
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /saved-places:
    get:
      operationId: saved_places_list
      tags:
      - saved-places
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SavedPlaceEntry'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /saved-places/{kind}/{external_id}:
    put:
      operationId: saved_places_update
      parameters:
      - in: path
        name: external_id
        schema:
          type: string
        required: true
      - in: path
        name: kind
        schema:
          type: string
        required: true
      tags:
      - saved-places
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: saved_places_destroy
      parameters:
      - in: path
        name: external_id
        schema:
          type: string
        required: true
      - in: path
        name: kind
        schema:
          type: string
        required: true
      tags:
      - saved-places
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /social-discount/assessments:
    post:
      operationId: social_discount_assessments_create
      description: Assess a household's eligibility for the social discount. Nothing
        is stored.
      tags:
      - social-discount
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ApplicantRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Assessment'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /solar-designs/{design_id}:
    put:
      operationId: solar_designs_update
      parameters:
      - in: path
        name: design_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - solar-designs
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SolarInstallationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SolarDesign'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: solar_designs_destroy
      parameters:
      - in: path
        name: design_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - solar-designs
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /solar-links:
    post:
      operationId: solar_links_create
      description: Test the credentials with the maker, then create or replace the
        supply's link.
      tags:
      - solar-links
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SolarLinkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SolarLive'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /solar-links/{link_id}:
    delete:
      operationId: solar_links_destroy
      description: Erase the credentials and the readings.
      parameters:
      - in: path
        name: link_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - solar-links
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stations:
    get:
      operationId: stations_area_retrieve
      parameters:
      - in: query
        name: connector
        schema:
          enum:
          - any
          - type_2
          - ccs2
          - chademo
          - schuko
          - other
          type: string
          x-spec-enum-id: 7314f4b87a80dba0
          default: any
          minLength: 1
      - in: query
        name: east
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      - in: query
        name: fuel
        schema:
          enum:
          - gasoline_95
          - gasoline_95_premium
          - gasoline_98
          - diesel
          - diesel_premium
          - renewable_diesel
          - agricultural_diesel
          - lpg
          - cng
          - lng
          - hydrogen
          - adblue
          type: string
          x-spec-enum-id: 3e0cc25e76a82be1
          default: gasoline_95
          minLength: 1
      - in: query
        name: kind
        schema:
          enum:
          - fuel
          - ev
          type: string
          x-spec-enum-id: 1ec508716c83efbd
          minLength: 1
        required: true
      - in: query
        name: lat
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        description: The origin of `order=distance`.
      - in: query
        name: lon
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
      - in: query
        name: min_power_kw
        schema:
          type: integer
          maximum: 1000
          minimum: 0
          default: 0
      - in: query
        name: north
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: order
        schema:
          enum:
          - best
          - distance
          type: string
          x-spec-enum-id: 75b1a5d401234054
          default: best
          minLength: 1
        description: '`best` is the lowest price or the highest power first.'
      - in: query
        name: south
        schema:
          type: number
          format: double
          maximum: 90
          minimum: -90
        required: true
      - in: query
        name: west
        schema:
          type: number
          format: double
          maximum: 180
          minimum: -180
        required: true
      tags:
      - stations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationArea'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /stations/{kind}/{external_id}:
    get:
      operationId: stations_retrieve
      parameters:
      - in: path
        name: external_id
        schema:
          type: string
        required: true
      - in: path
        name: kind
        schema:
          type: string
        required: true
      tags:
      - stations
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationRecord'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /summary:
    get:
      operationId: summary_retrieve
      description: Summarize each supply, recomputing the comparisons that are stale.
      tags:
      - summary
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies:
    get:
      operationId: supplies_list
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Supply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: supplies_create
      tags:
      - supplies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupplyCreateRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Supply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}:
    get:
      operationId: supplies_retrieve
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Supply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    patch:
      operationId: supplies_partial_update
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedSupplyUpdateRequest'
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Supply'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: supplies_destroy
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/meter:
    get:
      operationId: supplies_meter_retrieve
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeterState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    delete:
      operationId: supplies_meter_destroy
      description: Revoke the link. A sync under way stores nothing more.
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '204':
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/meter/links:
    post:
      operationId: supplies_meter_links_create
      description: Request a link. A worker then assigns the end date to enter in
        Datadis.
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MeterLinkRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeterState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/meter/syncs:
    post:
      operationId: supplies_meter_syncs_create
      description: Check a pending link now, or sync a linked one as far as the 24-hour
        rule allows.
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '202':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MeterState'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/offers/{tariff_id}:
    get:
      operationId: supplies_offers_retrieve
      description: Break an offer's cost down by bill line and by month.
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: tariff_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OfferBreakdown'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/power:
    get:
      operationId: supplies_power_retrieve
      description: Recommend a contracted power for each period.
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PowerAdvice'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/power/options:
    get:
      operationId: supplies_power_options_retrieve
      description: Price every power of each period, with the other period at the
        given power.
      parameters:
      - in: query
        name: power_p1_kw
        schema:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
        required: true
      - in: query
        name: power_p2_kw
        schema:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
        required: true
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PowerOptions'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/solar-designs:
    get:
      operationId: supplies_solar_designs_list
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SolarDesign'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: supplies_solar_designs_create
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SolarInstallationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SolarDesign'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/solar-live:
    get:
      operationId: supplies_solar_live_retrieve
      description: Return the stored readings. This does not poll the inverter.
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SolarLive'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/solar-simulations:
    post:
      operationId: supplies_solar_simulations_create
      description: Run an installation against the supply's hours, without saving
        it.
      parameters:
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - supplies
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SolarInstallationRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SolarSimulation'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /supplies/{supply_id}/weather:
    get:
      operationId: supplies_weather_retrieve
      description: List daily temperatures and consumption for a month or a year.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: A day of the page.
      - in: path
        name: supply_id
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: view
        schema:
          enum:
          - month
          - year
          type: string
          x-spec-enum-id: f69c7eb64e1ab9ca
          default: month
          minLength: 1
      tags:
      - supplies
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/WeatherReport'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /tariffs:
    get:
      operationId: tariffs_list
      description: List the catalogue's offers that are valid today.
      parameters:
      - in: query
        name: kind
        schema:
          enum:
          - electricity
          - gas
          type: string
          x-spec-enum-id: 51e325f9a2950aa8
          default: electricity
          minLength: 1
      tags:
      - tariffs
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TariffSummary'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
  /tickets:
    get:
      operationId: tickets_list
      tags:
      - tickets
      security:
      - jwtAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/SupportTicket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
    post:
      operationId: tickets_create
      description: Open a ticket and mail it to the support address.
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SupportTicketRequest'
        required: true
      security:
      - jwtAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SupportTicket'
          description: ''
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
components:
  schemas:
    Account:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        email:
          type: string
          format: email
          readOnly: true
        locale:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          readOnly: true
        alert_threshold_eur:
          type: integer
          readOnly: true
        two_factor:
          type: boolean
          readOnly: true
        recovery_code_count:
          type: integer
          readOnly: true
        social_identities:
          type: array
          items:
            $ref: '#/components/schemas/SocialIdentity'
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - alert_threshold_eur
      - created_at
      - email
      - id
      - locale
      - recovery_code_count
      - social_identities
      - two_factor
    AccumulatedEnergy:
      type: object
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        p1_kwh:
          type: number
          format: double
        p2_kwh:
          type: number
          format: double
        p3_kwh:
          type: number
          format: double
      required:
      - end
      - p1_kwh
      - p2_kwh
      - p3_kwh
      - start
    Alert:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        supply_id:
          type: string
          format: uuid
          readOnly: true
        supply_alias:
          type: string
        tariff_id:
          type: string
          format: uuid
          readOnly: true
        tariff_name:
          type: string
        supplier:
          type: string
        logo_url:
          type: string
          nullable: true
          readOnly: true
        has_offer_ended:
          type: boolean
          readOnly: true
        saving_eur:
          type: number
          format: double
          readOnly: true
        current_annual_eur:
          type: number
          format: double
          readOnly: true
        sent_at:
          type: string
          format: date-time
          readOnly: true
        read:
          type: boolean
          readOnly: true
      required:
      - current_annual_eur
      - has_offer_ended
      - id
      - logo_url
      - read
      - saving_eur
      - sent_at
      - supplier
      - supply_alias
      - supply_id
      - tariff_id
      - tariff_name
    ApplicantRequest:
      type: object
      properties:
        adult_count:
          type: integer
          maximum: 20
          minimum: 1
        minor_count:
          type: integer
          maximum: 20
          minimum: 0
        annual_income_eur:
          type: number
          format: double
          maximum: 10000000
          minimum: 0
        is_main_residence:
          type: boolean
        has_special_circumstance:
          type: boolean
        is_large_family:
          type: boolean
        has_minimum_pension:
          type: boolean
        has_minimum_living_income:
          type: boolean
      required:
      - adult_count
      - annual_income_eur
      - minor_count
    ArticleBlock:
      type: object
      properties:
        kind:
          enum:
          - paragraph
          - heading
          - bullets
          - steps
          - tip
          - example
          - periods
          type: string
          x-spec-enum-id: 6706ee32d224c532
        lines:
          type: array
          items:
            type: string
      required:
      - kind
      - lines
    Assessment:
      type: object
      properties:
        category:
          enum:
          - vulnerable
          - severely_vulnerable
          - null
          type: string
          x-spec-enum-id: 7fd979efc3cfa52e
          nullable: true
        reason:
          enum:
          - income
          - large_family
          - minimum_pension
          - minimum_living_income
          - income_above_limit
          - not_main_residence
          type: string
          x-spec-enum-id: 4a71d1f080e66530
        income_limit_eur:
          type: number
          format: double
        annual_limit_kwh:
          type: integer
        discount_percent:
          type: number
          format: double
        percent_valid_to:
          type: string
          format: date
          nullable: true
      required:
      - annual_limit_kwh
      - category
      - discount_percent
      - income_limit_eur
      - percent_valid_to
      - reason
    AssistantLink:
      type: object
      properties:
        url:
          type: string
          format: uri
          nullable: true
      required:
      - url
    AuthenticatorKey:
      type: object
      properties:
        secret:
          type: string
        otpauth_url:
          type: string
      required:
      - otpauth_url
      - secret
    BestQuizResult:
      type: object
      properties:
        score:
          type: integer
        scored_on:
          type: string
          format: date
        is_passed:
          type: boolean
      required:
      - is_passed
      - score
      - scored_on
    Bill:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        supply_id:
          type: string
          format: uuid
          readOnly: true
        period_start:
          type: string
          format: date
          readOnly: true
        period_end:
          type: string
          format: date
          readOnly: true
        total_eur:
          type: number
          format: double
          maximum: 100000
          minimum: -100000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        energy_kwh:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        energy_p1_kwh:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        energy_p2_kwh:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        energy_p3_kwh:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        contract_end:
          type: string
          format: date
          readOnly: true
          nullable: true
        penalty_end:
          type: string
          format: date
          readOnly: true
          nullable: true
        day_count:
          type: integer
          readOnly: true
        supplier_name:
          type: string
          readOnly: true
        parsed_ok:
          type: boolean
          readOnly: true
        is_adjustment:
          type: boolean
          readOnly: true
        surplus_eur:
          type: number
          format: double
          readOnly: true
          nullable: true
        max_demand_p1_kw:
          type: number
          format: double
          readOnly: true
          nullable: true
        max_demand_p2_kw:
          type: number
          format: double
          readOnly: true
          nullable: true
        file_uri:
          type: string
          nullable: true
          readOnly: true
        file_name:
          type: string
          nullable: true
          description: The name under which the file is downloaded.
          readOnly: true
        content_type:
          type: string
          readOnly: true
        page_count:
          type: integer
          readOnly: true
        meter_check:
          allOf:
          - $ref: '#/components/schemas/BillMeterCheck'
          nullable: true
          readOnly: true
      required:
      - content_type
      - contract_end
      - day_count
      - energy_kwh
      - energy_p1_kwh
      - energy_p2_kwh
      - energy_p3_kwh
      - file_name
      - file_uri
      - id
      - is_adjustment
      - max_demand_p1_kw
      - max_demand_p2_kw
      - meter_check
      - page_count
      - parsed_ok
      - penalty_end
      - period_end
      - period_start
      - supplier_name
      - supply_id
      - surplus_eur
      - total_eur
    BillCreateRequest:
      type: object
      properties:
        supply_id:
          type: string
          format: uuid
        new_supply:
          $ref: '#/components/schemas/SupplyCreateRequest'
        draft_id:
          type: string
          format: uuid
        supply_updates:
          type: array
          items:
            enum:
            - power
            - tariff
            - social_discount
            - annual_gas_kwh
            type: string
            x-spec-enum-id: 74e5f37695f3db92
        replaces_duplicate:
          type: boolean
        period_start:
          type: string
          format: date
        period_end:
          type: string
          format: date
        total_eur:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
        energy_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
        energy_p1_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
          nullable: true
        energy_p2_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
          nullable: true
        energy_p3_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
          nullable: true
        contract_end:
          type: string
          format: date
          nullable: true
        penalty_end:
          type: string
          format: date
          nullable: true
      required:
      - energy_kwh
      - period_end
      - period_start
      - total_eur
    BillDraftCreateRequest:
      type: object
      properties:
        qr_text:
          type: string
          minLength: 1
          maxLength: 4296
        file:
          type: string
          format: binary
        supply_id:
          type: string
          format: uuid
    BillDraftResult:
      type: object
      properties:
        energy_price_p1:
          type: number
          format: double
          nullable: true
        energy_price_p2:
          type: number
          format: double
          nullable: true
        energy_price_p3:
          type: number
          format: double
          nullable: true
        power_price_p1:
          type: number
          format: double
          nullable: true
        power_price_p2:
          type: number
          format: double
          nullable: true
        fixed_daily_eur:
          type: number
          format: double
          nullable: true
        energy_discount_percent:
          type: number
          format: double
          nullable: true
        has_usable_prices:
          type: boolean
        kind:
          enum:
          - electricity
          - gas
          - null
          type: string
          x-spec-enum-id: a91d51dfefd335b3
          nullable: true
        cups:
          type: string
          nullable: true
        postcode:
          type: string
          nullable: true
        supplier_name:
          type: string
          nullable: true
        period_start:
          type: string
          format: date
          nullable: true
        period_end:
          type: string
          format: date
          nullable: true
        includes_start_day:
          type: boolean
          nullable: true
        total_eur:
          type: number
          format: double
          nullable: true
        energy_kwh:
          type: number
          format: double
          nullable: true
        energy_p1_kwh:
          type: number
          format: double
          nullable: true
        energy_p2_kwh:
          type: number
          format: double
          nullable: true
        energy_p3_kwh:
          type: number
          format: double
          nullable: true
        mean_energy_price:
          type: number
          format: double
          nullable: true
        accumulated:
          allOf:
          - $ref: '#/components/schemas/AccumulatedEnergy'
          nullable: true
        annual_gas_kwh:
          type: number
          format: double
          nullable: true
        power_p1_kw:
          type: number
          format: double
          nullable: true
        power_p2_kw:
          type: number
          format: double
          nullable: true
        max_demand_p1_kw:
          type: number
          format: double
          nullable: true
        max_demand_p2_kw:
          type: number
          format: double
          nullable: true
        contract_end:
          type: string
          format: date
          nullable: true
        penalty_end:
          type: string
          format: date
          nullable: true
        surplus_eur:
          type: number
          format: double
          nullable: true
        surplus_price:
          type: number
          format: double
          nullable: true
        is_regulated:
          type: boolean
        is_adjustment:
          type: boolean
        has_social_discount:
          type: boolean
          nullable: true
        social_discount:
          enum:
          - vulnerable
          - severely_vulnerable
          - null
          type: string
          x-spec-enum-id: 7fd979efc3cfa52e
          nullable: true
        social_discount_rate:
          type: number
          format: double
          nullable: true
        warnings:
          type: array
          items:
            enum:
            - qr_unrecognized
            - recognition_failed
            - toll_unsupported
            - combined_bill
            - price_changed
            - price_will_change
            - monthly_fee_unknown
            type: string
            x-spec-enum-id: 56560b83ec29b660
        id:
          type: string
          format: uuid
        parsed_ok:
          type: boolean
        has_file:
          type: boolean
        is_recognizing:
          type: boolean
        recognized_page_count:
          type: integer
        scanned_page_count:
          type: integer
        supply_id:
          type: string
          format: uuid
          nullable: true
        is_duplicate:
          type: boolean
        has_newer_bill:
          type: boolean
        supply_updates:
          type: array
          items:
            enum:
            - power
            - tariff
            - social_discount
            - annual_gas_kwh
            type: string
            x-spec-enum-id: 8fed17b79fd2879c
        regulated_tariff_id:
          type: string
          format: uuid
          nullable: true
      required:
      - accumulated
      - annual_gas_kwh
      - contract_end
      - cups
      - energy_discount_percent
      - energy_kwh
      - energy_p1_kwh
      - energy_p2_kwh
      - energy_p3_kwh
      - energy_price_p1
      - energy_price_p2
      - energy_price_p3
      - fixed_daily_eur
      - has_file
      - has_newer_bill
      - has_social_discount
      - has_usable_prices
      - id
      - includes_start_day
      - is_adjustment
      - is_duplicate
      - is_recognizing
      - is_regulated
      - kind
      - max_demand_p1_kw
      - max_demand_p2_kw
      - mean_energy_price
      - parsed_ok
      - penalty_end
      - period_end
      - period_start
      - postcode
      - power_p1_kw
      - power_p2_kw
      - power_price_p1
      - power_price_p2
      - recognized_page_count
      - regulated_tariff_id
      - scanned_page_count
      - social_discount
      - social_discount_rate
      - supplier_name
      - supply_id
      - supply_updates
      - surplus_eur
      - surplus_price
      - total_eur
      - warnings
    BillMeterCheck:
      type: object
      properties:
        matches:
          type: boolean
        meter_kwh:
          type: number
          format: double
        difference_kwh:
          type: number
          format: double
        difference_eur:
          type: number
          format: double
          nullable: true
      required:
      - difference_eur
      - difference_kwh
      - matches
      - meter_kwh
    CertificateDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        holder_name:
          type: string
        score:
          type: integer
      required:
      - holder_name
      - id
      - score
    CertificateUploadRequest:
      type: object
      properties:
        holder_name:
          type: string
          minLength: 1
          maxLength: 80
        score:
          type: integer
          maximum: 32767
          minimum: 0
        file:
          type: string
          format: binary
      required:
      - file
      - holder_name
      - score
    ChartPage:
      type: object
      properties:
        first_day:
          type: string
          format: date
        last_day:
          type: string
          format: date
        previous_date:
          type: string
          format: date
          nullable: true
        next_date:
          type: string
          format: date
          nullable: true
      required:
      - first_day
      - last_day
      - next_date
      - previous_date
    ComparisonRequest:
      type: object
      properties:
        supply_id:
          type: string
          format: uuid
      required:
      - supply_id
    ComparisonResult:
      type: object
      properties:
        supply_id:
          type: string
          format: uuid
        run_at:
          type: string
          format: date-time
        missing_data:
          enum:
          - consumption
          - annual_gas_kwh
          - market_prices
          - current_tariff
          - current_surplus_price
          - export_readings
          - null
          type: string
          x-spec-enum-id: dc617a2323149eda
          nullable: true
        window:
          allOf:
          - $ref: '#/components/schemas/Window'
          nullable: true
        gas_year:
          allOf:
          - $ref: '#/components/schemas/GasYear'
          nullable: true
        current_annual_eur:
          type: number
          format: double
          nullable: true
        best_saving_eur:
          type: number
          format: double
          nullable: true
        last_month:
          allOf:
          - $ref: '#/components/schemas/MonthCost'
          nullable: true
        reason:
          allOf:
          - $ref: '#/components/schemas/Reason'
          nullable: true
        rates_expired_on:
          type: string
          format: date
          nullable: true
        penalty_end:
          type: string
          format: date
          nullable: true
        results:
          type: array
          items:
            $ref: '#/components/schemas/RankedOffer'
        unpriced_offers:
          type: array
          items:
            $ref: '#/components/schemas/UnpricedOffer'
      required:
      - best_saving_eur
      - current_annual_eur
      - gas_year
      - last_month
      - missing_data
      - penalty_end
      - rates_expired_on
      - reason
      - results
      - run_at
      - supply_id
      - unpriced_offers
      - window
    ConnectorGroup:
      type: object
      properties:
        type:
          enum:
          - type_2
          - ccs2
          - chademo
          - schuko
          - other
          type: string
          x-spec-enum-id: 2a7c1c527b69445c
        power_kw:
          type: number
          format: double
          nullable: true
        count:
          type: integer
      required:
      - count
      - power_kw
      - type
    ConsumptionBucket:
      type: object
      properties:
        first_day:
          type: string
          format: date
        total:
          $ref: '#/components/schemas/ConsumptionTotal'
        hourly_kwh:
          type: array
          items:
            type: number
            format: double
            nullable: true
        estimated_clock_hours:
          type: array
          items:
            type: integer
      required:
      - estimated_clock_hours
      - first_day
      - hourly_kwh
      - total
    ConsumptionDay:
      type: object
      properties:
        total:
          $ref: '#/components/schemas/ConsumptionTotal'
        hours:
          type: array
          items:
            $ref: '#/components/schemas/HourConsumption'
      required:
      - hours
      - total
    ConsumptionImportRequest:
      type: object
      properties:
        supply_id:
          type: string
          format: uuid
        file:
          type: string
          format: binary
      required:
      - file
      - supply_id
    ConsumptionReport:
      type: object
      properties:
        page:
          $ref: '#/components/schemas/ChartPage'
        first_reading_date:
          type: string
          format: date
          nullable: true
        last_reading_date:
          type: string
          format: date
          nullable: true
        total:
          $ref: '#/components/schemas/ConsumptionTotal'
        gap_hour_count:
          type: integer
        inverter_hour_count:
          type: integer
        cost_eur:
          type: number
          format: double
          nullable: true
        missing_data:
          enum:
          - consumption
          - annual_gas_kwh
          - market_prices
          - current_tariff
          - current_surplus_price
          - export_readings
          - null
          type: string
          x-spec-enum-id: dc617a2323149eda
          nullable: true
        billed_kwh:
          type: number
          format: double
          nullable: true
        has_monthly_buckets:
          type: boolean
        buckets:
          type: array
          items:
            $ref: '#/components/schemas/ConsumptionBucket'
      required:
      - billed_kwh
      - buckets
      - cost_eur
      - first_reading_date
      - gap_hour_count
      - has_monthly_buckets
      - inverter_hour_count
      - last_reading_date
      - missing_data
      - page
      - total
    ConsumptionResult:
      type: object
      properties:
        report:
          allOf:
          - $ref: '#/components/schemas/ConsumptionReport'
          nullable: true
      required:
      - report
    ConsumptionTotal:
      type: object
      properties:
        import_kwh:
          type: number
          format: double
        period_kwh:
          type: array
          items:
            type: number
            format: double
        export_kwh:
          type: number
          format: double
          nullable: true
        hour_count:
          type: integer
        missing_hour_count:
          type: integer
        estimated_hour_count:
          type: integer
      required:
      - estimated_hour_count
      - export_kwh
      - hour_count
      - import_kwh
      - missing_hour_count
      - period_kwh
    CourseDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        summary:
          type: string
        icon:
          enum:
          - bulb
          - flame
          - home
          - people
          - pulse
          - qr-code
          - receipt
          - shield-checkmark
          - speedometer
          - sunny
          - swap-horizontal
          - time
          type: string
          x-spec-enum-id: ce4d0a1a72ace34b
        lessons:
          type: array
          items:
            $ref: '#/components/schemas/LessonDetail'
        question_count:
          type: integer
        passing_score:
          type: integer
        best_result:
          allOf:
          - $ref: '#/components/schemas/BestQuizResult'
          nullable: true
        certificate:
          allOf:
          - $ref: '#/components/schemas/CertificateDetail'
          nullable: true
      required:
      - best_result
      - certificate
      - icon
      - id
      - lessons
      - passing_score
      - question_count
      - summary
      - title
    DatadisOperator:
      type: object
      properties:
        nif:
          type: string
        portal_url:
          type: string
      required:
      - nif
      - portal_url
    EmailCodeRequest:
      type: object
      properties:
        locale:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
      required:
      - email
    EmailSignInRequest:
      type: object
      properties:
        locale:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          pattern: ^[0-9]{6}$
      required:
      - code
      - email
    FaqAnswer:
      type: object
      properties:
        id:
          type: string
          format: uuid
        category:
          enum:
          - app
          - tariffs
          - bills
          - power
          - meter
          - social_discount
          - solar
          - gas
          - account
          type: string
          x-spec-enum-id: bfbf4e1892850664
        question:
          type: string
        answer:
          type: string
        screen:
          enum:
          - account
          - add_supply
          - bill_import
          - bills
          - compare
          - compare_gas
          - consumption
          - consumption_import
          - map
          - meter_link
          - power
          - prices
          - social_discount
          - solar
          - weather
          - null
          type: string
          x-spec-enum-id: a5f6708cdfbcb916
          nullable: true
      required:
      - answer
      - category
      - id
      - question
      - screen
    FuelPrice:
      type: object
      properties:
        fuel:
          enum:
          - gasoline_95
          - gasoline_95_premium
          - gasoline_98
          - diesel
          - diesel_premium
          - renewable_diesel
          - agricultural_diesel
          - lpg
          - cng
          - lng
          - hydrogen
          - adblue
          type: string
          x-spec-enum-id: 9c498ab33a2331ec
        price_eur:
          type: number
          format: double
      required:
      - fuel
      - price_eur
    GasYear:
      type: object
      properties:
        annual_kwh:
          type: number
          format: double
        gas_toll_band:
          enum:
          - rl1
          - rl2
          - rl3
          type: string
          x-spec-enum-id: e19d72869d91feaf
        is_from_bills:
          type: boolean
      required:
      - annual_kwh
      - gas_toll_band
      - is_from_bills
    GuideDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        summary:
          type: string
        reading_minutes:
          type: integer
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/ArticleBlock'
        screen:
          enum:
          - account
          - add_supply
          - bill_import
          - bills
          - compare
          - compare_gas
          - consumption
          - consumption_import
          - map
          - meter_link
          - power
          - prices
          - social_discount
          - solar
          - weather
          type: string
          x-spec-enum-id: a5f6708cdfbcb916
        icon:
          enum:
          - bulb
          - flame
          - home
          - people
          - pulse
          - qr-code
          - receipt
          - shield-checkmark
          - speedometer
          - sunny
          - swap-horizontal
          - time
          type: string
          x-spec-enum-id: ce4d0a1a72ace34b
      required:
      - blocks
      - icon
      - id
      - reading_minutes
      - screen
      - summary
      - title
    Health:
      type: object
      properties:
        database:
          type: boolean
        redis:
          type: boolean
        scheduler:
          type: boolean
      required:
      - database
      - redis
      - scheduler
    HomeSummary:
      type: object
      properties:
        supplies:
          type: array
          items:
            $ref: '#/components/schemas/SupplySummary'
      required:
      - supplies
    HourConsumption:
      type: object
      properties:
        hour_start:
          type: string
          format: date-time
        period_index:
          type: integer
        import_kwh:
          type: number
          format: double
          nullable: true
        export_kwh:
          type: number
          format: double
          nullable: true
        is_estimated:
          type: boolean
      required:
      - export_kwh
      - hour_start
      - import_kwh
      - is_estimated
      - period_index
    HourPrice:
      type: object
      properties:
        hour_start:
          type: string
          format: date-time
        clock_hour:
          type: integer
        price:
          type: number
          format: double
        is_in_cheapest_run:
          type: boolean
        is_in_dearest_run:
          type: boolean
      required:
      - clock_hour
      - hour_start
      - is_in_cheapest_run
      - is_in_dearest_run
      - price
    ImportSummary:
      type: object
      properties:
        hour_count:
          type: integer
        first_hour_start:
          type: string
          format: date-time
        last_hour_start:
          type: string
          format: date-time
        import_kwh:
          type: number
          format: double
        export_kwh:
          type: number
          format: double
          nullable: true
      required:
      - export_kwh
      - first_hour_start
      - hour_count
      - import_kwh
      - last_hour_start
    IntroPrice:
      type: object
      properties:
        month_count:
          type: integer
          nullable: true
        second_year_eur:
          type: number
          format: double
          nullable: true
      required:
      - month_count
      - second_year_eur
    IssuedNonce:
      type: object
      properties:
        nonce:
          type: string
      required:
      - nonce
    LessonDetail:
      type: object
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        summary:
          type: string
        reading_minutes:
          type: integer
        blocks:
          type: array
          items:
            $ref: '#/components/schemas/ArticleBlock'
        screen:
          enum:
          - account
          - add_supply
          - bill_import
          - bills
          - compare
          - compare_gas
          - consumption
          - consumption_import
          - map
          - meter_link
          - power
          - prices
          - social_discount
          - solar
          - weather
          type: string
          x-spec-enum-id: a5f6708cdfbcb916
        is_completed:
          type: boolean
      required:
      - blocks
      - id
      - is_completed
      - reading_minutes
      - screen
      - summary
      - title
    LineTotal:
      type: object
      properties:
        code:
          enum:
          - power_p1
          - power_p2
          - power_margin
          - gas_fixed_term
          - energy
          - energy_p1
          - energy_p2
          - energy_p3
          - energy_special
          - energy_hourly
          - surcharge
          - energy_discount
          - surplus
          - surplus_above_cap
          - social_financing
          - social_discount
          - electricity_tax
          - hydrocarbon_tax
          - meter_rental
          - supplier_fee
          - virtual_battery_fee
          - virtual_battery
          - vat
          - igic
          - ipsi
          type: string
          x-spec-enum-id: c54aac164994455c
        quantity:
          type: number
          format: double
        unit:
          enum:
          - kwh
          - kw_day
          - day
          - eur
          - null
          type: string
          x-spec-enum-id: e9401e4ed4c067b3
          nullable: true
        unit_price:
          type: number
          format: double
        amount_eur:
          type: number
          format: double
      required:
      - amount_eur
      - code
      - quantity
      - unit
      - unit_price
    MeterLinkRequest:
      type: object
      properties:
        holder_nif:
          type: string
          minLength: 1
          maxLength: 20
      required:
      - holder_nif
    MeterLinkState:
      type: object
      properties:
        cups:
          type: string
        holder_nif_suffix:
          type: string
        authorization_end:
          type: string
          format: date
          nullable: true
        needs_renewal:
          type: boolean
        request_expires_at:
          type: string
          format: date-time
        problem:
          enum:
          - authorization_missing
          - cups_not_authorized
          - supply_not_listed
          - request_expired
          - authorization_lost
          - datadis_unavailable
          - null
          type: string
          x-spec-enum-id: c1fe066741c3f507
          nullable: true
        is_running:
          type: boolean
        checked_at:
          type: string
          format: date-time
          nullable: true
        synced_month_count:
          type: integer
        history_month_count:
          type: integer
      required:
      - authorization_end
      - checked_at
      - cups
      - history_month_count
      - holder_nif_suffix
      - is_running
      - needs_renewal
      - problem
      - request_expires_at
      - synced_month_count
    MeterState:
      type: object
      properties:
        status:
          enum:
          - none
          - pending
          - linked
          - error
          type: string
          x-spec-enum-id: 7d41dbcd40b08de0
        last_sync_at:
          type: string
          format: date-time
          nullable: true
        newest_reading_date:
          type: string
          format: date
          nullable: true
        operator:
          allOf:
          - $ref: '#/components/schemas/DatadisOperator'
          nullable: true
        link:
          allOf:
          - $ref: '#/components/schemas/MeterLinkState'
          nullable: true
      required:
      - last_sync_at
      - link
      - newest_reading_date
      - operator
      - status
    MonthComparison:
      type: object
      properties:
        month:
          type: string
          format: date
        offer_eur:
          type: number
          format: double
        current_eur:
          type: number
          format: double
          nullable: true
      required:
      - current_eur
      - month
      - offer_eur
    MonthCost:
      type: object
      properties:
        month:
          type: string
          format: date
        total_eur:
          type: number
          format: double
      required:
      - month
      - total_eur
    MonthPeak:
      type: object
      properties:
        month:
          type: string
          format: date
        peak_p1_kw:
          type: number
          format: double
        peak_p2_kw:
          type: number
          format: double
      required:
      - month
      - peak_p1_kw
      - peak_p2_kw
    NearbyWeatherStation:
      type: object
      properties:
        id:
          type: string
        name:
          type: string
        distance_km:
          type: number
          format: double
      required:
      - distance_km
      - id
      - name
    OfferBreakdown:
      type: object
      properties:
        offer:
          $ref: '#/components/schemas/RankedOffer'
        covered_days:
          type: number
          format: double
        window_eur:
          type: number
          format: double
        lines:
          type: array
          items:
            $ref: '#/components/schemas/LineTotal'
        months:
          type: array
          items:
            $ref: '#/components/schemas/MonthComparison'
        terms:
          $ref: '#/components/schemas/OfferTerms'
        promotions:
          type: array
          items:
            $ref: '#/components/schemas/OfferPromotion'
        checked_on:
          type: string
          format: date
        rates_expired_on:
          type: string
          format: date
          nullable: true
        url:
          type: string
      required:
      - checked_on
      - covered_days
      - lines
      - months
      - offer
      - promotions
      - rates_expired_on
      - terms
      - url
      - window_eur
    OfferPromotion:
      type: object
      properties:
        text_es:
          type: string
        text_en:
          type: string
        referral_code:
          type: string
        valid_to:
          type: string
          format: date
      required:
      - referral_code
      - text_en
      - text_es
      - valid_to
    OfferTerms:
      type: object
      properties:
        intro_price:
          allOf:
          - $ref: '#/components/schemas/IntroPrice'
          nullable: true
        special_price:
          allOf:
          - $ref: '#/components/schemas/SpecialPrice'
          nullable: true
        minimum_term_months:
          type: integer
          nullable: true
        new_customers_only:
          type: boolean
        surcharge_price:
          type: number
          format: double
        virtual_battery_percent:
          type: number
          format: double
      required:
      - intro_price
      - minimum_term_months
      - new_customers_only
      - special_price
      - surcharge_price
      - virtual_battery_percent
    OpeningHours:
      type: object
      properties:
        first_weekday:
          type: integer
        last_weekday:
          type: integer
        intervals:
          type: array
          items:
            type: string
      required:
      - first_weekday
      - intervals
      - last_weekday
    PatchedAccountUpdateRequest:
      type: object
      properties:
        locale:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
        alert_threshold_eur:
          type: integer
          maximum: 1000
          minimum: 1
    PatchedBillUpdateRequest:
      type: object
      properties:
        period_start:
          type: string
          format: date
        period_end:
          type: string
          format: date
        total_eur:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
        energy_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
        energy_p1_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
          nullable: true
        energy_p2_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
          nullable: true
        energy_p3_kwh:
          type: number
          format: double
          maximum: 50000
          minimum: -50000
          nullable: true
        contract_end:
          type: string
          format: date
          nullable: true
        penalty_end:
          type: string
          format: date
          nullable: true
    PatchedSupplyUpdateRequest:
      type: object
      properties:
        alias:
          type: string
          minLength: 1
          maxLength: 60
        postcode:
          type: string
          minLength: 1
          pattern: ^(0[1-9]|[1-4][0-9]|5[0-2])[0-9]{3}$
          maxLength: 5
        power_p1_kw:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
          nullable: true
        power_p2_kw:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
          nullable: true
        annual_gas_kwh:
          type: integer
          maximum: 50000
          minimum: 0
          nullable: true
        social_discount:
          enum:
          - vulnerable
          - severely_vulnerable
          - ''
          type: string
          x-spec-enum-id: 00bfb94f4d1b9b1a
        social_discount_limit_kwh:
          enum:
          - 1587
          - 2222
          - 2698
          - 4761
          type: integer
          x-spec-enum-id: a5e940fd9f08df17
          minimum: 0
          maximum: 32767
        seasonal:
          type: boolean
        second_home:
          type: boolean
        has_solar:
          type: boolean
        has_electric_vehicle:
          type: boolean
        current_tariff_id:
          type: string
          format: uuid
          nullable: true
        current_prices:
          allOf:
          - $ref: '#/components/schemas/TypedPricesRequest'
          nullable: true
    PowerAdvice:
      type: object
      properties:
        p1:
          $ref: '#/components/schemas/PowerPeriodDemand'
        p2:
          $ref: '#/components/schemas/PowerPeriodDemand'
        measured_day_count:
          type: integer
        is_partial:
          type: boolean
        recommended:
          allOf:
          - $ref: '#/components/schemas/PowerProposal'
          nullable: true
        covering:
          allOf:
          - $ref: '#/components/schemas/PowerProposal'
          nullable: true
        missing_data:
          enum:
          - consumption
          - annual_gas_kwh
          - market_prices
          - current_tariff
          - current_surplus_price
          - export_readings
          - null
          type: string
          x-spec-enum-id: dc617a2323149eda
          nullable: true
        verification_fee_eur:
          type: number
          format: double
        monthly_peaks:
          type: array
          items:
            $ref: '#/components/schemas/MonthPeak'
      required:
      - covering
      - is_partial
      - measured_day_count
      - missing_data
      - monthly_peaks
      - p1
      - p2
      - recommended
      - verification_fee_eur
    PowerChange:
      type: object
      properties:
        annual_saving_eur:
          type: number
          format: double
          nullable: true
        fee_eur:
          type: number
          format: double
        payback_month_count:
          type: integer
          nullable: true
      required:
      - annual_saving_eur
      - fee_eur
      - payback_month_count
    PowerFlows:
      type: object
      properties:
        ts:
          type: string
          format: date-time
        pv_w:
          type: number
          format: double
          nullable: true
        load_w:
          type: number
          format: double
          nullable: true
        grid_w:
          type: number
          format: double
          nullable: true
        battery_pct:
          type: number
          format: double
          nullable: true
      required:
      - battery_pct
      - grid_w
      - load_w
      - pv_w
      - ts
    PowerOption:
      type: object
      properties:
        power_kw:
          type: number
          format: double
        exceeded_hour_count:
          type: integer
        change:
          $ref: '#/components/schemas/PowerChange'
      required:
      - change
      - exceeded_hour_count
      - power_kw
    PowerOptions:
      type: object
      properties:
        power_p1_kw:
          type: number
          format: double
        power_p2_kw:
          type: number
          format: double
        p1:
          type: array
          items:
            $ref: '#/components/schemas/PowerOption'
        p2:
          type: array
          items:
            $ref: '#/components/schemas/PowerOption'
      required:
      - p1
      - p2
      - power_p1_kw
      - power_p2_kw
    PowerPeriodDemand:
      type: object
      properties:
        contracted_kw:
          type: number
          format: double
        peak_hourly_kw:
          type: number
          format: double
          nullable: true
        maximum_demand_kw:
          type: number
          format: double
          nullable: true
      required:
      - contracted_kw
      - maximum_demand_kw
      - peak_hourly_kw
    PowerProposal:
      type: object
      properties:
        power_p1_kw:
          type: number
          format: double
        power_p2_kw:
          type: number
          format: double
        exceeded_hour_count:
          type: integer
        change:
          $ref: '#/components/schemas/PowerChange'
      required:
      - change
      - exceeded_hour_count
      - power_p1_kw
      - power_p2_kw
    PriceDay:
      type: object
      properties:
        date:
          type: string
          format: date
        mean_price:
          type: number
          format: double
        cheapest_start_hour:
          type: integer
        cheapest_end_hour:
          type: integer
        cheapest_mean_price:
          type: number
          format: double
        hours:
          type: array
          items:
            $ref: '#/components/schemas/HourPrice'
      required:
      - cheapest_end_hour
      - cheapest_mean_price
      - cheapest_start_hour
      - date
      - hours
      - mean_price
    ProviderClient:
      type: object
      properties:
        provider:
          enum:
          - google
          - apple
          type: string
          x-spec-enum-id: 62edc6482d6dfcff
        platform:
          enum:
          - ios
          - android
          type: string
          x-spec-enum-id: 1adac1a0e8d1116f
        client_id:
          type: string
      required:
      - client_id
      - platform
      - provider
    QuizAnswerRequest:
      type: object
      properties:
        question_id:
          type: string
          format: uuid
        option_index:
          type: integer
      required:
      - option_index
      - question_id
    QuizAttemptRequest:
      type: object
      properties:
        locale:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
        answers:
          type: array
          items:
            $ref: '#/components/schemas/QuizAnswerRequest'
          maxItems: 100
      required:
      - answers
    QuizMistake:
      type: object
      properties:
        question_id:
          type: string
          format: uuid
        question:
          type: string
        chosen_option:
          type: string
        correct_option:
          type: string
        explanation:
          type: string
      required:
      - chosen_option
      - correct_option
      - explanation
      - question
      - question_id
    QuizQuestion:
      type: object
      properties:
        id:
          type: string
          format: uuid
        text:
          type: string
        options:
          type: array
          items:
            type: string
      required:
      - id
      - options
      - text
    QuizResult:
      type: object
      properties:
        score:
          type: integer
        is_passed:
          type: boolean
        correct_count:
          type: integer
        question_count:
          type: integer
        mistakes:
          type: array
          items:
            $ref: '#/components/schemas/QuizMistake'
      required:
      - correct_count
      - is_passed
      - mistakes
      - question_count
      - score
    RankedOffer:
      type: object
      properties:
        tariff_id:
          type: string
          format: uuid
        name:
          type: string
        supplier:
          type: string
        logo_url:
          type: string
          nullable: true
        type:
          enum:
          - fixed
          - tou
          - advanced
          - indexed
          - regulated
          type: string
          x-spec-enum-id: d9e859535f005bad
        annual_eur:
          type: number
          format: double
        saving_eur:
          type: number
          format: double
          nullable: true
        recent_annual_eur:
          type: number
          format: double
          nullable: true
        recent_saving_eur:
          type: number
          format: double
          nullable: true
        fixed_eur:
          type: number
          format: double
        energy_eur:
          type: number
          format: double
        surplus_eur:
          type: number
          format: double
        badges:
          type: array
          items:
            enum:
            - current
            - second_home
            - seasonal
            - solar
            - electric_vehicle
            - surplus_price_unknown
            - virtual_battery
            - loses_social_discount
            - intro_price
            - minimum_term
            - new_customers_only
            - promotion
            type: string
            x-spec-enum-id: f62289ea64816bf7
      required:
      - annual_eur
      - badges
      - energy_eur
      - fixed_eur
      - logo_url
      - name
      - recent_annual_eur
      - recent_saving_eur
      - saving_eur
      - supplier
      - surplus_eur
      - tariff_id
      - type
    Reason:
      type: object
      properties:
        code:
          enum:
          - low_fixed_cost
          - off_peak_use
          - daytime_use
          - surplus
          - market_price
          - special_hours
          - low_gas_price
          type: string
          x-spec-enum-id: 0011f19bdd9c5a42
        percent:
          type: integer
      required:
      - code
      - percent
    RecoveryCodes:
      type: object
      properties:
        recovery_codes:
          type: array
          items:
            type: string
      required:
      - recovery_codes
    RefreshTokenRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
          maxLength: 1000
      required:
      - refresh_token
    SavedPlaceEntry:
      type: object
      properties:
        kind:
          enum:
          - fuel
          - ev
          type: string
          x-spec-enum-id: 3ffec55c505175c2
        external_id:
          type: string
        name:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        station:
          allOf:
          - $ref: '#/components/schemas/StationRecord'
          nullable: true
      required:
      - external_id
      - kind
      - lat
      - lon
      - name
      - station
    Schedule:
      type: object
      properties:
        hours:
          type: array
          items:
            type: integer
        weekdays:
          type: array
          items:
            type: integer
        months:
          type: array
          items:
            type: integer
      required:
      - hours
      - months
      - weekdays
    SignInResult:
      oneOf:
      - $ref: '#/components/schemas/TokenPair'
      - $ref: '#/components/schemas/TwoFactorChallenge'
    SocialIdentity:
      type: object
      properties:
        provider:
          enum:
          - google
          - apple
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        auth_subject:
          type: string
          maxLength: 255
      required:
      - auth_subject
      - provider
    SocialSignInRequest:
      type: object
      properties:
        locale:
          enum:
          - es
          - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
        provider:
          enum:
          - google
          - apple
          type: string
          x-spec-enum-id: 760ca6bbaa2d822d
        id_token:
          type: string
          minLength: 1
          maxLength: 8000
        nonce:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - id_token
      - nonce
      - provider
    SolarChartPoint:
      type: object
      properties:
        clock_minute:
          type: integer
        pv_w:
          type: number
          format: double
          nullable: true
        load_w:
          type: number
          format: double
          nullable: true
      required:
      - clock_minute
      - load_w
      - pv_w
    SolarDay:
      type: object
      properties:
        date:
          type: string
          format: date
        points:
          type: array
          items:
            $ref: '#/components/schemas/SolarChartPoint'
        production_kwh:
          type: number
          format: double
          nullable: true
        consumption_kwh:
          type: number
          format: double
          nullable: true
      required:
      - consumption_kwh
      - date
      - points
      - production_kwh
    SolarDesign:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kwp:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        tilt:
          type: integer
          readOnly: true
          description: Degrees from horizontal.
        azimuth:
          type: integer
          readOnly: true
          description: 'Degrees clockwise from north: 180 is south.'
        battery_kwh:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        cost_eur:
          type: number
          format: double
          maximum: 1000000
          minimum: -1000000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
          description: Null selects an indicative cost.
        results:
          allOf:
          - $ref: '#/components/schemas/SolarDesignSummary'
          readOnly: true
        calculated_at:
          type: string
          format: date-time
          readOnly: true
      required:
      - azimuth
      - battery_kwh
      - calculated_at
      - cost_eur
      - id
      - kwp
      - results
      - tilt
    SolarDesignSummary:
      type: object
      properties:
        production_kwh:
          type: number
          format: double
        baseline_eur:
          type: number
          format: double
          nullable: true
        saving_eur:
          type: number
          format: double
          nullable: true
        payback_years:
          type: number
          format: double
          nullable: true
        is_best_case:
          type: boolean
      required:
      - baseline_eur
      - is_best_case
      - payback_years
      - production_kwh
      - saving_eur
    SolarEnergy:
      type: object
      properties:
        production_kwh:
          type: number
          format: double
        surplus_kwh:
          type: number
          format: double
        self_consumption_percent:
          type: integer
          nullable: true
        coverage_percent:
          type: integer
        months:
          type: array
          items:
            $ref: '#/components/schemas/SolarMonth'
      required:
      - coverage_percent
      - months
      - production_kwh
      - self_consumption_percent
      - surplus_kwh
    SolarEstimate:
      type: object
      properties:
        energy:
          $ref: '#/components/schemas/SolarEnergy'
        cost_eur:
          type: number
          format: double
        lifetime_years:
          type: integer
        current_tariff:
          allOf:
          - $ref: '#/components/schemas/SolarSaving'
          nullable: true
        best_offer:
          allOf:
          - $ref: '#/components/schemas/SolarSaving'
          nullable: true
        is_best_case:
          type: boolean
        is_partial:
          type: boolean
        already_exports:
          type: boolean
      required:
      - already_exports
      - best_offer
      - cost_eur
      - current_tariff
      - energy
      - is_best_case
      - is_partial
      - lifetime_years
    SolarInstallationRequest:
      type: object
      properties:
        kwp:
          type: number
          format: double
          maximum: 15
          minimum: 0
        tilt:
          type: integer
          maximum: 90
          minimum: 0
          description: Degrees from horizontal.
        azimuth:
          type: integer
          maximum: 360
          minimum: 0
          description: 'Degrees clockwise from north: 180 is south.'
        battery_kwh:
          type: number
          format: double
          maximum: 30
          minimum: 0
        cost_eur:
          type: number
          format: double
          maximum: 200000
          minimum: 0
          nullable: true
          description: Null selects an indicative cost.
      required:
      - azimuth
      - battery_kwh
      - cost_eur
      - kwp
      - tilt
    SolarLinkRequest:
      type: object
      description: SolaX and FoxESS take token and serial_number. Huawei takes the
        other credentials.
      properties:
        supply_id:
          type: string
          format: uuid
        maker:
          enum:
          - huawei
          - solax
          - foxess
          type: string
          x-spec-enum-id: 072040321e701901
        token:
          type: string
          minLength: 1
          maxLength: 200
          pattern: ^[!-~]+$
        serial_number:
          type: string
          minLength: 1
          maxLength: 60
        username:
          type: string
          minLength: 1
          maxLength: 100
        password:
          type: string
          minLength: 1
          maxLength: 100
        server:
          type: string
          minLength: 1
          maxLength: 30
          pattern: ^[a-z0-9]+$
        plant_name:
          type: string
          maxLength: 100
      required:
      - maker
      - supply_id
    SolarLinkState:
      type: object
      properties:
        id:
          type: string
          format: uuid
        maker:
          enum:
          - huawei
          - solax
          - foxess
          type: string
          x-spec-enum-id: 0619f103a2a3e493
        status:
          enum:
          - ok
          - auth_failed
          - unreachable
          type: string
          x-spec-enum-id: 2c1fafb02b7408dc
        last_reading:
          allOf:
          - $ref: '#/components/schemas/PowerFlows'
          nullable: true
        today:
          $ref: '#/components/schemas/SolarDay'
      required:
      - id
      - last_reading
      - maker
      - status
      - today
    SolarLive:
      type: object
      properties:
        link:
          allOf:
          - $ref: '#/components/schemas/SolarLinkState'
          nullable: true
      required:
      - link
    SolarMonth:
      type: object
      properties:
        month:
          type: integer
        production_kwh:
          type: number
          format: double
        consumption_kwh:
          type: number
          format: double
        covered_kwh:
          type: number
          format: double
      required:
      - consumption_kwh
      - covered_kwh
      - month
      - production_kwh
    SolarSaving:
      type: object
      properties:
        offer:
          $ref: '#/components/schemas/RankedOffer'
        baseline_eur:
          type: number
          format: double
        saving_eur:
          type: number
          format: double
        battery_saving_eur:
          type: number
          format: double
          nullable: true
        payback_years:
          type: number
          format: double
          nullable: true
      required:
      - baseline_eur
      - battery_saving_eur
      - offer
      - payback_years
      - saving_eur
    SolarSimulation:
      type: object
      properties:
        missing_data:
          enum:
          - consumption
          - annual_gas_kwh
          - market_prices
          - current_tariff
          - current_surplus_price
          - export_readings
          - null
          type: string
          x-spec-enum-id: dc617a2323149eda
          nullable: true
        estimate:
          allOf:
          - $ref: '#/components/schemas/SolarEstimate'
          nullable: true
      required:
      - estimate
      - missing_data
    SpecialPrice:
      type: object
      properties:
        rule:
          enum:
          - schedule
          - chosen_hours
          - chosen_consecutive_hours
          - chosen_weekday
          - top_hours
          type: string
          x-spec-enum-id: e7353531e16166c6
        energy_price:
          type: number
          format: double
        hour_count:
          type: integer
        schedule:
          $ref: '#/components/schemas/Schedule'
      required:
      - energy_price
      - hour_count
      - rule
      - schedule
    StationArea:
      type: object
      properties:
        station_count:
          type: integer
        published_at:
          type: string
          format: date-time
          nullable: true
        cells:
          type: array
          items:
            $ref: '#/components/schemas/StationCell'
        stations:
          type: array
          items:
            $ref: '#/components/schemas/StationRecord'
      required:
      - cells
      - published_at
      - station_count
      - stations
    StationCell:
      type: object
      properties:
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        south:
          type: number
          format: double
        west:
          type: number
          format: double
        north:
          type: number
          format: double
        east:
          type: number
          format: double
        station_count:
          type: integer
        best_value:
          type: number
          format: double
        external_id:
          type: string
      required:
      - best_value
      - east
      - external_id
      - lat
      - lon
      - north
      - south
      - station_count
      - west
    StationRecord:
      type: object
      properties:
        kind:
          enum:
          - fuel
          - ev
          type: string
          x-spec-enum-id: 3ffec55c505175c2
        external_id:
          type: string
        name:
          type: string
        operator:
          type: string
        address:
          type: string
        postcode:
          type: string
        municipality:
          type: string
        lat:
          type: number
          format: double
        lon:
          type: number
          format: double
        opening_hours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningHours'
        prices:
          type: array
          items:
            $ref: '#/components/schemas/FuelPrice'
        connectors:
          type: array
          items:
            $ref: '#/components/schemas/ConnectorGroup'
        published_at:
          type: string
          format: date-time
      required:
      - address
      - connectors
      - external_id
      - kind
      - lat
      - lon
      - municipality
      - name
      - opening_hours
      - operator
      - postcode
      - prices
      - published_at
    Supply:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        kind:
          enum:
          - electricity
          - gas
          type: string
          x-spec-enum-id: 51e325f9a2950aa8
          readOnly: true
        cups:
          type: string
          readOnly: true
        alias:
          type: string
          readOnly: true
        postcode:
          type: string
          readOnly: true
        power_p1_kw:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        power_p2_kw:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
        annual_gas_kwh:
          type: integer
          readOnly: true
          nullable: true
        social_discount:
          enum:
          - vulnerable
          - severely_vulnerable
          - ''
          type: string
          x-spec-enum-id: 00bfb94f4d1b9b1a
        social_discount_limit_kwh:
          enum:
          - 1587
          - 2222
          - 2698
          - 4761
          type: integer
          x-spec-enum-id: a5e940fd9f08df17
          readOnly: true
        seasonal:
          type: boolean
          readOnly: true
        second_home:
          type: boolean
          readOnly: true
        has_solar:
          type: boolean
          readOnly: true
        has_electric_vehicle:
          type: boolean
          readOnly: true
        current_tariff_id:
          type: string
          format: uuid
          readOnly: true
          nullable: true
        current_prices:
          allOf:
          - $ref: '#/components/schemas/TypedPrices'
          nullable: true
          readOnly: true
        current_tariff:
          allOf:
          - $ref: '#/components/schemas/TariffSummary'
          nullable: true
          readOnly: true
        meter_status:
          enum:
          - none
          - pending
          - linked
          - error
          type: string
          x-spec-enum-id: b2663b1349136c6f
          readOnly: true
        last_sync_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
        latitude:
          type: number
          format: double
          readOnly: true
        longitude:
          type: number
          format: double
          readOnly: true
      required:
      - alias
      - annual_gas_kwh
      - cups
      - current_prices
      - current_tariff
      - current_tariff_id
      - has_electric_vehicle
      - has_solar
      - id
      - kind
      - last_sync_at
      - latitude
      - longitude
      - meter_status
      - postcode
      - power_p1_kw
      - power_p2_kw
      - seasonal
      - second_home
      - social_discount
      - social_discount_limit_kwh
    SupplyCreateRequest:
      type: object
      properties:
        kind:
          enum:
          - electricity
          - gas
          type: string
          x-spec-enum-id: 51e325f9a2950aa8
        cups:
          type: string
          minLength: 1
          maxLength: 40
        alias:
          type: string
          minLength: 1
          maxLength: 60
        postcode:
          type: string
          minLength: 1
          pattern: ^(0[1-9]|[1-4][0-9]|5[0-2])[0-9]{3}$
          maxLength: 5
        power_p1_kw:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
          nullable: true
        power_p2_kw:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
          nullable: true
        annual_gas_kwh:
          type: integer
          maximum: 50000
          minimum: 0
          nullable: true
        social_discount:
          enum:
          - vulnerable
          - severely_vulnerable
          - ''
          type: string
          x-spec-enum-id: 00bfb94f4d1b9b1a
        social_discount_limit_kwh:
          enum:
          - 1587
          - 2222
          - 2698
          - 4761
          type: integer
          x-spec-enum-id: a5e940fd9f08df17
          minimum: 0
          maximum: 32767
        seasonal:
          type: boolean
        second_home:
          type: boolean
        has_solar:
          type: boolean
        has_electric_vehicle:
          type: boolean
        current_tariff_id:
          type: string
          format: uuid
          nullable: true
        current_prices:
          allOf:
          - $ref: '#/components/schemas/TypedPricesRequest'
          nullable: true
      required:
      - alias
      - cups
      - postcode
    SupplySummary:
      type: object
      properties:
        supply_id:
          type: string
          format: uuid
        alias:
          type: string
        kind:
          enum:
          - electricity
          - gas
          type: string
          x-spec-enum-id: 03fe6ce6bf2855c4
        postcode:
          type: string
        tariff_name:
          type: string
          nullable: true
        missing_data:
          enum:
          - consumption
          - annual_gas_kwh
          - market_prices
          - current_tariff
          - current_surplus_price
          - export_readings
          - null
          type: string
          x-spec-enum-id: dc617a2323149eda
          nullable: true
        has_estimates:
          type: boolean
        last_month:
          type: string
          format: date
          nullable: true
        last_month_eur:
          type: number
          format: double
          nullable: true
        current_annual_eur:
          type: number
          format: double
          nullable: true
        best_saving_eur:
          type: number
          format: double
          nullable: true
        best_recent_saving_eur:
          type: number
          format: double
          nullable: true
      required:
      - alias
      - best_recent_saving_eur
      - best_saving_eur
      - current_annual_eur
      - has_estimates
      - kind
      - last_month
      - last_month_eur
      - missing_data
      - postcode
      - supply_id
      - tariff_name
    SupportTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        subject:
          type: string
          maxLength: 120
        body:
          type: string
          maxLength: 5000
        status:
          enum:
          - open
          - answered
          - closed
          type: string
          x-spec-enum-id: 8e4ba1fb1e9671f4
          readOnly: true
        answer:
          type: string
          readOnly: true
          description: Shown in the app. The first version saved is also emailed.
        created_at:
          type: string
          format: date-time
          readOnly: true
        answered_at:
          type: string
          format: date-time
          readOnly: true
          nullable: true
      required:
      - answer
      - answered_at
      - body
      - created_at
      - id
      - status
      - subject
    SupportTicketRequest:
      type: object
      properties:
        subject:
          type: string
          minLength: 1
          maxLength: 120
        body:
          type: string
          minLength: 1
          maxLength: 5000
      required:
      - body
      - subject
    TariffSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        supplier:
          type: string
          nullable: true
        logo_url:
          type: string
          nullable: true
        kind:
          enum:
          - electricity
          - gas
          type: string
          x-spec-enum-id: 03fe6ce6bf2855c4
        type:
          enum:
          - fixed
          - tou
          - advanced
          - indexed
          - regulated
          type: string
          x-spec-enum-id: d9e859535f005bad
        gas_toll_band:
          enum:
          - rl1
          - rl2
          - rl3
          - null
          type: string
          x-spec-enum-id: e19d72869d91feaf
          nullable: true
        energy_price_p1:
          type: number
          format: double
        energy_price_p2:
          type: number
          format: double
        energy_price_p3:
          type: number
          format: double
        power_price_p1:
          type: number
          format: double
        power_price_p2:
          type: number
          format: double
        energy_discount_percent:
          type: number
          format: double
        surplus_price:
          type: number
          format: double
          nullable: true
        virtual_battery_percent:
          type: number
          format: double
        fixed_monthly_eur:
          type: number
          format: double
        fixed_daily_eur:
          type: number
          format: double
        discount_conditions:
          type: array
          items:
            enum:
            - second_home
            - seasonal
            - solar
            - electric_vehicle
            type: string
            x-spec-enum-id: 4092b17eb84b7123
        valid_from:
          type: string
          format: date
        valid_to:
          type: string
          format: date
          nullable: true
        checked_on:
          type: string
          format: date
      required:
      - checked_on
      - discount_conditions
      - energy_discount_percent
      - energy_price_p1
      - energy_price_p2
      - energy_price_p3
      - fixed_daily_eur
      - fixed_monthly_eur
      - gas_toll_band
      - id
      - kind
      - logo_url
      - name
      - power_price_p1
      - power_price_p2
      - supplier
      - surplus_price
      - type
      - valid_from
      - valid_to
      - virtual_battery_percent
    TemperatureBand:
      type: object
      properties:
        threshold_c:
          type: integer
        day_count:
          type: integer
        daily_kwh:
          type: number
          format: double
        change_percent:
          type: integer
      required:
      - change_percent
      - daily_kwh
      - day_count
      - threshold_c
    TokenPair:
      type: object
      properties:
        access_token:
          type: string
        refresh_token:
          type: string
      required:
      - access_token
      - refresh_token
    TwoFactorChallenge:
      type: object
      properties:
        challenge_token:
          type: string
      required:
      - challenge_token
    TwoFactorCodeRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - code
    TwoFactorSignInRequest:
      type: object
      properties:
        code:
          type: string
          minLength: 1
          maxLength: 40
        challenge_token:
          type: string
          minLength: 1
          maxLength: 100
      required:
      - challenge_token
      - code
    TypedPrices:
      type: object
      properties:
        energy_price_p1:
          type: number
          format: double
          maximum: 1
          minimum: 0.001
        energy_price_p2:
          type: number
          format: double
          maximum: 1
          minimum: 0.001
        energy_price_p3:
          type: number
          format: double
          maximum: 1
          minimum: 0.001
        power_price_p1:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          exclusiveMaximum: true
        power_price_p2:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          exclusiveMaximum: true
        power_price_unit:
          enum:
          - day
          - month
          - year
          type: string
          x-spec-enum-id: dac52fc4374ede55
        energy_discount_percent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        surplus_price:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        fixed_monthly_eur:
          type: number
          format: double
          maximum: 500
          minimum: 0
        fixed_daily_eur:
          type: number
          format: double
          maximum: 3
          minimum: 0
        virtual_battery_percent:
          type: number
          format: double
          maximum: 100
          minimum: 0
      required:
      - energy_price_p1
      - energy_price_p2
      - energy_price_p3
    TypedPricesRequest:
      type: object
      properties:
        energy_price_p1:
          type: number
          format: double
          maximum: 1
          minimum: 0.001
        energy_price_p2:
          type: number
          format: double
          maximum: 1
          minimum: 0.001
        energy_price_p3:
          type: number
          format: double
          maximum: 1
          minimum: 0.001
        power_price_p1:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          exclusiveMaximum: true
        power_price_p2:
          type: number
          format: double
          maximum: 1000
          minimum: 0
          exclusiveMaximum: true
        power_price_unit:
          enum:
          - day
          - month
          - year
          type: string
          x-spec-enum-id: dac52fc4374ede55
        energy_discount_percent:
          type: number
          format: double
          maximum: 100
          minimum: 0
        surplus_price:
          type: number
          format: double
          maximum: 1
          minimum: 0
          nullable: true
        fixed_monthly_eur:
          type: number
          format: double
          maximum: 500
          minimum: 0
        fixed_daily_eur:
          type: number
          format: double
          maximum: 3
          minimum: 0
        virtual_battery_percent:
          type: number
          format: double
          maximum: 100
          minimum: 0
      required:
      - energy_price_p1
      - energy_price_p2
      - energy_price_p3
    UnpricedOffer:
      type: object
      properties:
        tariff_id:
          type: string
          format: uuid
        name:
          type: string
        supplier:
          type: string
        reason:
          enum:
          - market_prices_missing
          type: string
          x-spec-enum-id: 81ad0f9ae9953e91
      required:
      - name
      - reason
      - supplier
      - tariff_id
    WeatherDay:
      type: object
      properties:
        date:
          type: string
          format: date
        import_kwh:
          type: number
          format: double
          nullable: true
        is_estimated:
          type: boolean
        mean_c:
          type: number
          format: double
          nullable: true
        min_c:
          type: number
          format: double
          nullable: true
        max_c:
          type: number
          format: double
          nullable: true
      required:
      - date
      - import_kwh
      - is_estimated
      - max_c
      - mean_c
      - min_c
    WeatherReport:
      type: object
      properties:
        page:
          $ref: '#/components/schemas/ChartPage'
        station:
          allOf:
          - $ref: '#/components/schemas/NearbyWeatherStation'
          nullable: true
        days:
          type: array
          items:
            $ref: '#/components/schemas/WeatherDay'
        sensitivity:
          allOf:
          - $ref: '#/components/schemas/WeatherSensitivity'
          nullable: true
      required:
      - days
      - page
      - sensitivity
      - station
    WeatherSensitivity:
      type: object
      properties:
        mild_daily_kwh:
          type: number
          format: double
        cold:
          allOf:
          - $ref: '#/components/schemas/TemperatureBand'
          nullable: true
        hot:
          allOf:
          - $ref: '#/components/schemas/TemperatureBand'
          nullable: true
      required:
      - cold
      - hot
      - mild_daily_kwh
    Window:
      type: object
      properties:
        start:
          type: string
          format: date
        end:
          type: string
          format: date
        hour_count:
          type: integer
        estimated_hour_count:
          type: integer
        covered_days:
          type: number
          format: double
        annual_kwh:
          type: number
          format: double
        is_partial:
          type: boolean
      required:
      - annual_kwh
      - covered_days
      - end
      - estimated_hour_count
      - hour_count
      - is_partial
      - start
    ErrorResponse:
      type: object
      required:
      - type
      - errors
      properties:
        type:
          type: string
          enum:
          - validation_error
          - client_error
          - server_error
        errors:
          type: array
          items:
            type: object
            required:
            - code
            - detail
            - attr
            properties:
              code:
                type: string
              detail:
                type: string
              attr:
                type: string
                nullable: true
              params:
                type: object
                additionalProperties:
                  oneOf:
                  - type: string
                  - type: number
  securitySchemes:
    jwtAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
