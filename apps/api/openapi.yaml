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
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
    patch:
      operationId: account_partial_update
      tags:
        - account
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/PatchedAccountUpdateRequest"
      security:
        - jwtAuth: []
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Account"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
              $ref: "#/components/schemas/EmailCodeRequest"
        required: true
      responses:
        "204":
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
              $ref: "#/components/schemas/RefreshTokenRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TokenPair"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
              $ref: "#/components/schemas/EmailSignInRequest"
        required: true
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/TokenPair"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
              $ref: "#/components/schemas/RefreshTokenRequest"
        required: true
      responses:
        "204":
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /comparisons:
    post:
      operationId: comparisons_create
      description:
        Rank the eligible offers by what the supply's consumption would
        have cost.
      tags:
        - comparisons
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/ComparisonRequest"
        required: true
      security:
        - jwtAuth: []
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ComparisonResult"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /consumption/imports:
    post:
      operationId: consumption_imports_create
      description:
        Merge the hours of a CSV, Excel or ZIP file into a supply. A failure
        stores nothing.
      tags:
        - consumption
      requestBody:
        content:
          multipart/form-data:
            schema:
              $ref: "#/components/schemas/ConsumptionImportRequest"
        required: true
      security:
        - jwtAuth: []
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ImportSummary"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /logos/{file_name}:
    get:
      operationId: logos_retrieve
      description:
        Base of the views that need no token. Every other view requires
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
        "200":
          content:
            image/*:
              schema:
                type: string
                format: binary
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /ping:
    get:
      operationId: ping_retrieve
      description: Tell the app that the API is reachable.
      tags:
        - ping
      responses:
        "204":
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /summary:
    get:
      operationId: summary_retrieve
      description: Summarize each supply, recomputing the comparisons that are stale.
      tags:
        - summary
      security:
        - jwtAuth: []
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/HomeSummary"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
  /supplies:
    get:
      operationId: supplies_list
      tags:
        - supplies
      security:
        - jwtAuth: []
      responses:
        "200":
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Supply"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
    post:
      operationId: supplies_create
      tags:
        - supplies
      requestBody:
        content:
          application/json:
            schema:
              $ref: "#/components/schemas/SupplyCreateRequest"
        required: true
      security:
        - jwtAuth: []
      responses:
        "201":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Supply"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Supply"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
              $ref: "#/components/schemas/PatchedSupplyUpdateRequest"
      security:
        - jwtAuth: []
      responses:
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/Supply"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
        "204":
          description: No response body
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
        "200":
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/OfferBreakdown"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
            type: string
            x-spec-enum-id: 7867f8a7bb1f2a37
            default: electricity
            minLength: 1
      tags:
        - tariffs
      security:
        - jwtAuth: []
      responses:
        "200":
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: "#/components/schemas/Tariff"
          description: ""
        default:
          description: Error
          content:
            application/json:
              schema:
                $ref: "#/components/schemas/ErrorResponse"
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
        created_at:
          type: string
          format: date-time
          readOnly: true
      required:
        - created_at
        - email
        - id
        - locale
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
            - current_tariff
            - current_surplus_price
            - export_readings
            - null
          type: string
          x-spec-enum-id: 143d9f58d202ec66
          nullable: true
        window:
          allOf:
            - $ref: "#/components/schemas/Window"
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
            - $ref: "#/components/schemas/MonthCost"
          nullable: true
        reason:
          allOf:
            - $ref: "#/components/schemas/Reason"
          nullable: true
        rates_expired_on:
          type: string
          format: date
          nullable: true
        results:
          type: array
          items:
            $ref: "#/components/schemas/RankedOffer"
      required:
        - best_saving_eur
        - current_annual_eur
        - last_month
        - missing_data
        - rates_expired_on
        - reason
        - results
        - run_at
        - supply_id
        - window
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
    EmailCodeRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        locale:
          enum:
            - es
            - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
          default: es
      required:
        - email
    EmailSignInRequest:
      type: object
      properties:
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
    HomeSummary:
      type: object
      properties:
        total_saving_eur:
          type: number
          format: double
        supplies:
          type: array
          items:
            $ref: "#/components/schemas/SupplySummary"
      required:
        - supplies
        - total_saving_eur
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
    LineTotal:
      type: object
      properties:
        code:
          enum:
            - power_p1
            - power_p2
            - energy
            - energy_p1
            - energy_p2
            - energy_p3
            - surcharge
            - energy_discount
            - surplus
            - surplus_above_cap
            - social_financing
            - electricity_tax
            - meter_rental
            - supplier_fee
            - vat
            - igic
            - ipsi
          type: string
          x-spec-enum-id: d63efb309187ed11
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
    OfferBreakdown:
      type: object
      properties:
        offer:
          $ref: "#/components/schemas/RankedOffer"
        window:
          $ref: "#/components/schemas/Window"
        window_eur:
          type: number
          format: double
        lines:
          type: array
          items:
            $ref: "#/components/schemas/LineTotal"
        months:
          type: array
          items:
            $ref: "#/components/schemas/MonthComparison"
        checked_on:
          type: string
          format: date
        url:
          type: string
      required:
        - checked_on
        - lines
        - months
        - offer
        - url
        - window
        - window_eur
    PatchedAccountUpdateRequest:
      type: object
      properties:
        locale:
          enum:
            - es
            - en
          type: string
          x-spec-enum-id: f56e3ed2041f7ece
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
        power_p2_kw:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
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
            - $ref: "#/components/schemas/TypedPricesRequest"
          nullable: true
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
          type: string
          x-spec-enum-id: 7febbebe36fdcd5b
        annual_eur:
          type: number
          format: double
        saving_eur:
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
            type: string
            x-spec-enum-id: 4d59e86e529b7b78
      required:
        - annual_eur
        - badges
        - energy_eur
        - fixed_eur
        - logo_url
        - name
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
          type: string
          x-spec-enum-id: bca4d14a13ed8896
        percent:
          type: integer
      required:
        - code
        - percent
    RefreshTokenRequest:
      type: object
      properties:
        refresh_token:
          type: string
          minLength: 1
          maxLength: 1000
      required:
        - refresh_token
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
          type: string
          x-spec-enum-id: 7867f8a7bb1f2a37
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
        power_p2_kw:
          type: number
          format: double
          maximum: 100
          minimum: -100
          exclusiveMaximum: true
          exclusiveMinimum: true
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
            - $ref: "#/components/schemas/TypedPrices"
          nullable: true
          readOnly: true
        current_tariff:
          allOf:
            - $ref: "#/components/schemas/Tariff"
          readOnly: true
          nullable: true
      required:
        - alias
        - cups
        - current_prices
        - current_tariff
        - current_tariff_id
        - has_electric_vehicle
        - has_solar
        - id
        - kind
        - postcode
        - power_p1_kw
        - power_p2_kw
        - seasonal
        - second_home
    SupplyCreateRequest:
      type: object
      properties:
        kind:
          enum:
            - electricity
          type: string
          x-spec-enum-id: 7867f8a7bb1f2a37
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
        power_p2_kw:
          type: number
          format: double
          maximum: 15
          minimum: 0.1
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
            - $ref: "#/components/schemas/TypedPricesRequest"
          nullable: true
      required:
        - alias
        - cups
        - postcode
        - power_p1_kw
        - power_p2_kw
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
          type: string
          x-spec-enum-id: 33aa26e9b266f065
        tariff_name:
          type: string
          nullable: true
        missing_data:
          enum:
            - consumption
            - current_tariff
            - current_surplus_price
            - export_readings
            - null
          type: string
          x-spec-enum-id: 143d9f58d202ec66
          nullable: true
        last_month:
          type: string
          format: date
          nullable: true
        last_month_eur:
          type: number
          format: double
          nullable: true
        best_saving_eur:
          type: number
          format: double
          nullable: true
      required:
        - alias
        - best_saving_eur
        - kind
        - last_month
        - last_month_eur
        - missing_data
        - supply_id
        - tariff_name
    Tariff:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        supplier:
          type: string
          readOnly: true
          nullable: true
        logo_url:
          type: string
          nullable: true
          readOnly: true
        name:
          type: string
          readOnly: true
        kind:
          enum:
            - electricity
          type: string
          x-spec-enum-id: 7867f8a7bb1f2a37
          readOnly: true
        type:
          enum:
            - fixed
            - tou
          type: string
          x-spec-enum-id: 0f7e1b0e5179c436
          readOnly: true
        energy_price_p1:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        energy_price_p2:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        energy_price_p3:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        power_price_p1:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        power_price_p2:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        energy_discount_percent:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        surcharge_price:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        surplus_price:
          type: number
          format: double
          maximum: 10
          minimum: -10
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
          nullable: true
          description: Empty if unknown.
        fixed_monthly_eur:
          type: number
          format: double
          maximum: 1000
          minimum: -1000
          exclusiveMaximum: true
          exclusiveMinimum: true
          readOnly: true
        discount_conditions:
          type: array
          items:
            enum:
              - second_home
              - seasonal
              - solar
              - electric_vehicle
            type: string
            x-spec-enum-id: 1f9df1ca3bcf4e5a
          readOnly: true
          description:
            "A supply must meet all of them. Any of: second_home, seasonal,
            solar, electric_vehicle."
        min_power_kw:
          type: number
          format: double
          readOnly: true
          nullable: true
        max_power_kw:
          type: number
          format: double
          readOnly: true
          nullable: true
        min_annual_kwh:
          type: integer
          readOnly: true
          nullable: true
        max_annual_kwh:
          type: integer
          readOnly: true
          nullable: true
        valid_from:
          type: string
          format: date
          readOnly: true
        valid_to:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: The last day on offer.
        checked_on:
          type: string
          format: date
          readOnly: true
          description: When the prices were last verified.
        url:
          type: string
          format: uri
          readOnly: true
      required:
        - checked_on
        - discount_conditions
        - energy_discount_percent
        - energy_price_p1
        - energy_price_p2
        - energy_price_p3
        - fixed_monthly_eur
        - id
        - kind
        - logo_url
        - max_annual_kwh
        - max_power_kw
        - min_annual_kwh
        - min_power_kw
        - name
        - power_price_p1
        - power_price_p2
        - supplier
        - surcharge_price
        - surplus_price
        - type
        - url
        - valid_from
        - valid_to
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
      required:
        - energy_price_p1
        - energy_price_p2
        - energy_price_p3
        - power_price_p1
        - power_price_p2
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
      required:
        - energy_price_p1
        - energy_price_p2
        - energy_price_p3
        - power_price_p1
        - power_price_p2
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
