openapi: 3.0.3
info:
  title: Novalane API
  version: "1"
  description: |
    The driver API and the provider feed.

    The server reads three things from this file at start-up: each operation's `security`, its `x-feature`
    (403 `feature_off` when the provider lacks it) and its `x-max-body-bytes` (64 KB when absent).
    Query parameters and JSON bodies are validated against it (422 `invalid_request`).

    Driver requests may carry a `Time-Zone` header with an IANA name, which decides what "today" is.
security:
  - driverToken: []
paths:
  /healthz:
    get:
      operationId: getHealth
      summary: Check that the database answers
      security: []
      responses:
        "200":
          description: The database answers.
          content: { application/json: { schema: { $ref: "#/components/schemas/Health" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/email/start:
    post:
      operationId: startEmailSignIn
      summary: Email a one-time code
      description: >-
        Errors: 422 `invalid_email`, 429 `rate_limited`, 503 `mail_unavailable`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EmailSignInStart" } } }
      responses:
        "202":
          description: Accepted, for every well-formed address.
        default: { $ref: "#/components/responses/Error" }

  /auth/email/verify:
    post:
      operationId: verifyEmailSignIn
      summary: Exchange a one-time code for a session
      description: >-
        Errors: 401 `unauthorized` for a wrong or expired code, 404 `no_lease`, 429 `rate_limited`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EmailSignInVerification" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/identity-providers:
    get:
      operationId: listIdentityProviders
      summary: List Apple, Google and Microsoft with their settings
      security: []
      parameters:
        - { name: platform, in: query, schema: { $ref: "#/components/schemas/Platform" } }
      responses:
        "200":
          description: All three, configured or not.
          content: { application/json: { schema: { $ref: "#/components/schemas/IdentityProviderList" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/nonce:
    post:
      operationId: createNonce
      summary: Issue a single-use nonce for an identity token
      security: []
      responses:
        "200":
          description: The nonce.
          content: { application/json: { schema: { $ref: "#/components/schemas/Nonce" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/oauth:
    post:
      operationId: signInWithIdentityToken
      summary: Exchange an identity token for a session
      description: >-
        Errors: 401 `unauthorized`, 404 `no_lease`, 422 `identity_provider_not_configured`.
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/IdentityTokenSignIn" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        "202":
          description: The email in the token is not trusted. Continue with /auth/email/start and /auth/oauth/link.
          content: { application/json: { schema: { $ref: "#/components/schemas/LinkChallenge" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/oauth/link:
    post:
      operationId: linkIdentity
      summary: Link an identity to a driver by emailed code
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/IdentityLink" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/oauth/browser:
    post:
      operationId: startBrowserSignIn
      summary: Start a sign-in that returns through the callback
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/BrowserSignInStart" } } }
      responses:
        "200":
          description: The address to open in the system browser.
          content: { application/json: { schema: { $ref: "#/components/schemas/BrowserSignIn" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/oauth/callback:
    get:
      operationId: handleOAuthRedirect
      summary: Receive an identity provider's redirect
      security: []
      parameters:
        - { name: state, in: query, schema: { type: string } }
        - { name: code, in: query, schema: { type: string } }
        - { name: error, in: query, schema: { type: string } }
      responses:
        "303":
          description: Redirects to the app with `code` or `error`.
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: handleOAuthFormPost
      summary: Receive an identity provider's form post
      security: []
      requestBody:
        required: true
        content: { application/x-www-form-urlencoded: { schema: { $ref: "#/components/schemas/OAuthCallbackForm" } } }
      responses:
        "303":
          description: Redirects to the app with `code` or `error`.
        default: { $ref: "#/components/responses/Error" }

  /auth/oauth/exchange:
    post:
      operationId: exchangeBrowserCode
      summary: Exchange the callback's single-use code for a session
      security: []
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/BrowserCodeExchange" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "#/components/schemas/Session" } } }
        "202":
          description: The email in the token is not trusted. Continue with /auth/email/start and /auth/oauth/link.
          content: { application/json: { schema: { $ref: "#/components/schemas/LinkChallenge" } } }
        default: { $ref: "#/components/responses/Error" }

  /auth/logout:
    post:
      operationId: signOut
      summary: End the session and its device tokens
      responses:
        "204":
          description: Signed out.
        default: { $ref: "#/components/responses/Error" }

  /lease:
    get:
      operationId: getLease
      summary: Get a lease
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      responses:
        "200":
          description: The lease.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lease" } } }
        default: { $ref: "#/components/responses/Error" }

  /leases:
    get:
      operationId: listLeases
      summary: List the driver's leases
      responses:
        "200":
          description: Every lease, the default one first.
          content: { application/json: { schema: { $ref: "#/components/schemas/LeaseList" } } }
        default: { $ref: "#/components/responses/Error" }

  /lease/end-of-term:
    get:
      operationId: getEndOfTerm
      summary: Get the figures for the end of the lease
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      responses:
        "200":
          description: The figures.
          content: { application/json: { schema: { $ref: "#/components/schemas/EndOfTerm" } } }
        default: { $ref: "#/components/responses/Error" }

  /balance:
    get:
      operationId: getBalance
      summary: Get the available balance
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      responses:
        "200":
          description: The balance.
          content: { application/json: { schema: { $ref: "#/components/schemas/Balance" } } }
        default: { $ref: "#/components/responses/Error" }

  /balance/forecast:
    get:
      operationId: getBalanceForecast
      summary: Estimate the balance to the end of the lease
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      responses:
        "200":
          description: The estimate.
          content: { application/json: { schema: { $ref: "#/components/schemas/BalanceForecast" } } }
        default: { $ref: "#/components/responses/Error" }

  /transactions:
    get:
      operationId: listTransactions
      summary: List a lease's transactions
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/TransactionList" } } }
        default: { $ref: "#/components/responses/Error" }

  /export:
    get:
      operationId: exportActivity
      summary: Export a lease's transactions and claims
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      responses:
        "200":
          description: UTF-8 CSV with a byte-order mark.
          content: { text/csv: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /budgets:
    get:
      operationId: listBudgets
      summary: List a lease's budget categories
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      responses:
        "200":
          description: Every category, the largest budget first.
          content: { application/json: { schema: { $ref: "#/components/schemas/BudgetList" } } }
        default: { $ref: "#/components/responses/Error" }

  /budgets/{id}:
    get:
      operationId: getBudget
      summary: Get a category with its chart
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The category.
          content: { application/json: { schema: { $ref: "#/components/schemas/BudgetDetail" } } }
        default: { $ref: "#/components/responses/Error" }

  /budgets/{id}/transactions:
    get:
      operationId: listBudgetTransactions
      summary: List a category's transactions
      parameters:
        - $ref: "#/components/parameters/ID"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/TransactionList" } } }
        default: { $ref: "#/components/responses/Error" }

  /budget-requests/estimate:
    get:
      operationId: estimateBudgetRequest
      summary: Estimate the effect of a new budget on each pay
      x-feature: budget_change
      parameters:
        - { name: category_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: new_annual, in: query, required: true, schema: { $ref: "#/components/schemas/MoneyInput" } }
      responses:
        "200":
          description: The estimate, before tax effects.
          content: { application/json: { schema: { $ref: "#/components/schemas/DeductionEstimate" } } }
        default: { $ref: "#/components/responses/Error" }

  /budget-requests:
    get:
      operationId: listBudgetRequests
      summary: List budget change requests
      x-feature: budget_change
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - { name: category_id, in: query, schema: { type: string, format: uuid } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/BudgetRequestList" } } }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createBudgetRequest
      summary: Request a budget change
      description: >-
        Errors: 409 `request_pending` or `lease_closed`; 422 `budget_out_of_range` or `budget_unchanged`.
      x-feature: budget_change
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/NewBudgetRequest" } } }
      responses:
        "201":
          description: The pending request.
          content: { application/json: { schema: { $ref: "#/components/schemas/BudgetRequest" } } }
        default: { $ref: "#/components/responses/Error" }

  /media:
    post:
      operationId: uploadMedia
      summary: Upload a JPEG and read its amount and date
      description: >-
        Errors: 413 `too_large`, 415 `unsupported_media_type`.
      x-feature: claims
      x-max-body-bytes: 3162112 # 3 MB and 16 KB of multipart framing
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - { name: ocr, in: query, schema: { type: boolean } }
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/MediaForm" } } }
      responses:
        "201":
          description: The upload. A value that the reader is unsure of is null.
          content: { application/json: { schema: { $ref: "#/components/schemas/Upload" } } }
        default: { $ref: "#/components/responses/Error" }

  /claims:
    get:
      operationId: listClaims
      summary: List claims
      x-feature: claims
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - { name: state, in: query, schema: { $ref: "#/components/schemas/ClaimState" } }
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClaimList" } } }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createClaim
      summary: Submit a receipt claim
      description: >-
        The lease is that of the category. Errors: 404 `not_found` for the category; 409 `lease_closed`;
        422 `amount_out_of_range`, `receipt_date_in_future`, `receipt_date_too_old` or `unknown_image`.
      x-feature: claims
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/NewClaim" } } }
      responses:
        "200":
          description: The claim that was already stored under this id.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClaimDetail" } } }
        "201":
          description: The submitted claim.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClaimDetail" } } }
        default: { $ref: "#/components/responses/Error" }

  /claims/duplicates:
    get:
      operationId: listDuplicates
      summary: Find what a claim might duplicate
      x-feature: claims
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - { name: image_key, in: query, schema: { type: string } }
        - { name: amount, in: query, schema: { $ref: "#/components/schemas/MoneyInput" } }
        - { name: receipt_date, in: query, schema: { $ref: "#/components/schemas/Date" } }
      responses:
        "200":
          description: The matches. They warn and never block.
          content: { application/json: { schema: { $ref: "#/components/schemas/DuplicateList" } } }
        default: { $ref: "#/components/responses/Error" }

  /claims/{id}:
    get:
      operationId: getClaim
      summary: Get a claim with its timeline
      x-feature: claims
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The claim.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClaimDetail" } } }
        default: { $ref: "#/components/responses/Error" }

  /claims/{id}/image:
    get:
      operationId: getClaimImage
      summary: Download a claim's photo
      x-feature: claims
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The photo.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /claims/{id}/withdraw:
    post:
      operationId: withdrawClaim
      summary: Withdraw a submitted claim
      description: >-
        Errors: 409 `claim_state_conflict` or `lease_closed`.
      x-feature: claims
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The withdrawn claim.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClaimDetail" } } }
        default: { $ref: "#/components/responses/Error" }

  /home-charging:
    get:
      operationId: getHomeCharging
      summary: Get what a home charging claim can cover
      x-feature: claims
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      responses:
        "200":
          description: The rates and the readings.
          content: { application/json: { schema: { $ref: "#/components/schemas/HomeCharging" } } }
        default: { $ref: "#/components/responses/Error" }

  /home-charging/estimate:
    get:
      operationId: estimateHomeCharging
      summary: Compute the amount for the distance between two readings
      description: >-
        Errors: 409 `distance_already_claimed`; 422 `home_charging_unavailable`, `invalid_reading_range` or `no_charging_rate`.
      x-feature: claims
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - { name: start_reading_id, in: query, required: true, schema: { type: string, format: uuid } }
        - { name: end_reading_id, in: query, required: true, schema: { type: string, format: uuid } }
      responses:
        "200":
          description: The amount and its parts.
          content: { application/json: { schema: { $ref: "#/components/schemas/HomeChargingEstimate" } } }
        default: { $ref: "#/components/responses/Error" }

  /home-charging/claims:
    post:
      operationId: createHomeChargingClaim
      summary: Submit a home charging claim
      description: >-
        Errors: those of /home-charging/estimate and of POST /claims.
      x-feature: claims
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/NewHomeChargingClaim" } } }
      responses:
        "200":
          description: The claim that was already stored under this id.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClaimDetail" } } }
        "201":
          description: The submitted claim.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClaimDetail" } } }
        default: { $ref: "#/components/responses/Error" }

  /readings:
    get:
      operationId: listReadings
      summary: List odometer readings with the kilometre figures
      x-feature: km
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReadingList" } } }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createReading
      summary: Add a reading, or replace the one on its date
      description: >-
        Errors: 409 `reading_claimed`, `start_reading_fixed` or `lease_closed`; 422 `reading_below_previous`,
        `reading_above_next`, `reading_exceeds_daily_limit`, `reading_date_in_future` or `reading_date_before_start`.
      x-feature: km
      parameters:
        - $ref: "#/components/parameters/LeaseID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/NewReading" } } }
      responses:
        "200":
          description: The id was already stored, and nothing changed.
          content: { application/json: { schema: { $ref: "#/components/schemas/Reading" } } }
        "201":
          description: The reading.
          content: { application/json: { schema: { $ref: "#/components/schemas/Reading" } } }
        default: { $ref: "#/components/responses/Error" }

  /readings/{id}:
    put:
      operationId: updateReading
      summary: Edit the latest reading
      description: >-
        Errors: those of POST /readings, and 409 `reading_not_latest`.
      x-feature: km
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReadingUpdate" } } }
      responses:
        "200":
          description: The reading.
          content: { application/json: { schema: { $ref: "#/components/schemas/Reading" } } }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteReading
      summary: Delete the latest reading
      description: >-
        Errors: 409 `reading_not_latest`, `reading_claimed` or `lease_closed`.
      x-feature: km
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "204":
          description: Deleted.
        default: { $ref: "#/components/responses/Error" }

  /statements:
    get:
      operationId: listStatements
      summary: List statements
      x-feature: statements
      parameters:
        - $ref: "#/components/parameters/LeaseID"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Latest period first.
          content: { application/json: { schema: { $ref: "#/components/schemas/StatementList" } } }
        default: { $ref: "#/components/responses/Error" }

  /statements/{id}/pdf:
    get:
      operationId: getStatementPDF
      summary: Download a statement
      x-feature: statements
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The statement.
          content: { application/pdf: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /prefs:
    get:
      operationId: getPrefs
      summary: Get preferences
      responses:
        "200":
          description: The preferences.
          content: { application/json: { schema: { $ref: "#/components/schemas/Prefs" } } }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: updatePrefs
      summary: Change preferences
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PrefsUpdate" } } }
      responses:
        "200":
          description: The preferences.
          content: { application/json: { schema: { $ref: "#/components/schemas/Prefs" } } }
        default: { $ref: "#/components/responses/Error" }

  /devices:
    post:
      operationId: registerDevice
      summary: Register the session's push token
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/Device" } } }
      responses:
        "204":
          description: Registered.
        default: { $ref: "#/components/responses/Error" }

  /notifications:
    get:
      operationId: listNotifications
      summary: List notifications for all leases
      parameters:
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/NotificationList" } } }
        default: { $ref: "#/components/responses/Error" }

  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark notifications as read
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/NotificationSelection" } } }
      responses:
        "204":
          description: Marked.
        default: { $ref: "#/components/responses/Error" }

  /live-updates:
    get:
      operationId: openLiveUpdates
      summary: Open a WebSocket of LiveUpdate messages
      responses:
        "101":
          description: The socket. It closes with code 4401 when its session ends.
          content: { application/json: { schema: { $ref: "#/components/schemas/LiveUpdate" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/leases:
    post:
      operationId: importLeases
      summary: Import leases
      security: [{ feedKey: [] }]
      x-max-body-bytes: 104857600 # 100 MB
      parameters:
        - $ref: "#/components/parameters/DryRun"
      requestBody: { $ref: "#/components/requestBodies/ImportFile" }
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/balances:
    post:
      operationId: importBalances
      summary: Import balances
      security: [{ feedKey: [] }]
      x-max-body-bytes: 104857600 # 100 MB
      parameters:
        - $ref: "#/components/parameters/DryRun"
        - $ref: "#/components/parameters/AsOf"
      requestBody: { $ref: "#/components/requestBodies/ImportFile" }
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/budgets:
    post:
      operationId: importBudgets
      summary: Import budgets
      security: [{ feedKey: [] }]
      x-max-body-bytes: 104857600 # 100 MB
      parameters:
        - $ref: "#/components/parameters/DryRun"
        - $ref: "#/components/parameters/AsOf"
      requestBody: { $ref: "#/components/requestBodies/ImportFile" }
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/transactions:
    post:
      operationId: importTransactions
      summary: Import transactions
      security: [{ feedKey: [] }]
      x-max-body-bytes: 104857600 # 100 MB
      parameters:
        - $ref: "#/components/parameters/DryRun"
      requestBody: { $ref: "#/components/requestBodies/ImportFile" }
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/ImportResult" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/statements:
    post:
      operationId: uploadStatement
      summary: Upload a statement, or replace the one for its period
      security: [{ feedKey: [] }]
      x-feature: statements
      x-max-body-bytes: 20987904 # 20 MB and 16 KB of multipart framing
      requestBody:
        required: true
        content: { multipart/form-data: { schema: { $ref: "#/components/schemas/StatementForm" } } }
      responses:
        "200":
          description: The replaced statement.
          content: { application/json: { schema: { $ref: "#/components/schemas/Statement" } } }
        "201":
          description: The new statement.
          content: { application/json: { schema: { $ref: "#/components/schemas/Statement" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/claims:
    get:
      operationId: listFeedClaims
      summary: List the provider's claims
      security: [{ feedKey: [] }]
      parameters:
        - { name: state, in: query, schema: { $ref: "#/components/schemas/ClaimState" } }
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Least recently updated first.
          content: { application/json: { schema: { $ref: "#/components/schemas/FeedClaimList" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/claims/{id}/image:
    get:
      operationId: getFeedClaimImage
      summary: Download a claim's photo
      security: [{ feedKey: [] }]
      parameters:
        - $ref: "#/components/parameters/ID"
      responses:
        "200":
          description: The photo.
          content: { image/jpeg: { schema: { type: string, format: binary } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/claims/{id}/decision:
    post:
      operationId: decideClaim
      summary: Approve, reject or reimburse a claim
      description: >-
        Errors: 409 `claim_state_conflict`, 422 `reason_required`.
      security: [{ feedKey: [] }]
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClaimDecision" } } }
      responses:
        "200":
          description: The claim.
          content: { application/json: { schema: { $ref: "#/components/schemas/FeedClaim" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/budget-requests:
    get:
      operationId: listFeedBudgetRequests
      summary: List the provider's budget change requests
      security: [{ feedKey: [] }]
      parameters:
        - { name: state, in: query, schema: { $ref: "#/components/schemas/RequestState" } }
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Least recently updated first.
          content: { application/json: { schema: { $ref: "#/components/schemas/FeedBudgetRequestList" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/budget-requests/{id}/decision:
    post:
      operationId: decideBudgetRequest
      summary: Approve or decline a budget change request
      description: >-
        Errors: 409 `request_state_conflict`.
      security: [{ feedKey: [] }]
      parameters:
        - $ref: "#/components/parameters/ID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/BudgetRequestDecision" } } }
      responses:
        "200":
          description: The request.
          content: { application/json: { schema: { $ref: "#/components/schemas/FeedBudgetRequest" } } }
        default: { $ref: "#/components/responses/Error" }

  /feed/readings:
    get:
      operationId: listFeedReadings
      summary: List the provider's odometer readings
      security: [{ feedKey: [] }]
      parameters:
        - $ref: "#/components/parameters/UpdatedSince"
        - $ref: "#/components/parameters/Cursor"
        - $ref: "#/components/parameters/Limit"
      responses:
        "200":
          description: Least recently updated first.
          content: { application/json: { schema: { $ref: "#/components/schemas/FeedReadingList" } } }
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    driverToken: { type: http, scheme: bearer, description: The token of a driver's session. }
    feedKey: { type: http, scheme: bearer, description: A provider's feed key. }

  parameters:
    ID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    LeaseID:
      name: lease_id
      in: query
      description: Defaults to the open lease that started last, else the one closed last.
      schema: { type: string, format: uuid }
    Cursor: { name: cursor, in: query, description: The next_cursor of the previous page., schema: { type: string } }
    Limit: { name: limit, in: query, description: 50 when absent., schema: { type: integer, minimum: 1, maximum: 200 } }
    UpdatedSince: { name: updated_since, in: query, schema: { type: string, format: date-time } }
    DryRun: { name: dry_run, in: query, description: Report the counts and write nothing., schema: { type: boolean } }
    AsOf: { name: as_of, in: query, description: A date or an RFC 3339 instant for rows without one., schema: { type: string } }

  requestBodies:
    ImportFile:
      required: true
      description: CSV, XLSX or a JSON array of rows. docs/feed.md lists the columns.
      content: { "*/*": { schema: { type: string, format: binary } } }

  responses:
    Error:
      description: A refusal or a failure.
      content: { application/json: { schema: { $ref: "#/components/schemas/ErrorBody" } } }

  schemas:
    Money:
      type: string
      pattern: '^-?\d+\.\d{2}$'
      example: "82.40"
      x-go-type: money.Amount
      x-go-type-import: { path: novalane/server/internal/money }
    NullableMoney:
      type: string
      pattern: '^-?\d+\.\d{2}$'
      nullable: true
      x-go-type: money.Amount
      x-go-type-import: { path: novalane/server/internal/money }
    MoneyInput:
      type: string
      pattern: '^-?\d{1,10}(\.\d{1,2})?$'
      x-go-type: money.Amount
      x-go-type-import: { path: novalane/server/internal/money }
    Date:
      type: string
      format: date
      x-go-type: civildate.Date
      x-go-type-import: { path: novalane/server/internal/civildate }
    NullableDate:
      type: string
      format: date
      nullable: true
      x-go-type: civildate.Date
      x-go-type-import: { path: novalane/server/internal/civildate }
    PayFrequency:
      type: string
      enum: [weekly, fortnightly, monthly]
      x-go-type: model.PayFrequency
      x-go-type-import: { path: novalane/server/internal/model }
    CostType:
      type: string
      enum: [recurring, annual]
      x-go-type: model.CostType
      x-go-type-import: { path: novalane/server/internal/model }
    TransactionSource:
      type: string
      enum: [card, claim]
      x-go-type: model.TransactionSource
      x-go-type-import: { path: novalane/server/internal/model }
    ClaimState:
      type: string
      enum: [submitted, withdrawn, approved, rejected, reimbursed]
      x-go-type: model.ClaimState
      x-go-type-import: { path: novalane/server/internal/model }
    ClaimKind:
      type: string
      enum: [receipt, home_charging]
      x-go-type: model.ClaimKind
      x-go-type-import: { path: novalane/server/internal/model }
    RequestState:
      type: string
      enum: [pending, approved, declined]
      x-go-type: model.RequestState
      x-go-type-import: { path: novalane/server/internal/model }
    NotificationKind:
      type: string
      enum: [claims, budget, service, registration, lease]
      x-go-type: model.NotificationKind
      x-go-type-import: { path: novalane/server/internal/model }
    NotificationTarget:
      type: string
      enum: [claim, category, lease, end_of_lease, kilometres]
      x-go-type: model.NotificationTarget
      x-go-type-import: { path: novalane/server/internal/model }
    Platform: { type: string, enum: [ios, android], x-go-type: string }
    IdentityProviderName: { type: string, enum: [apple, google, microsoft], x-go-type: string }

    ErrorBody:
      type: object
      required: [code, message, field_errors]
      properties:
        code: { type: string }
        message: { type: string, description: "Technical. The app maps code to its own words." }
        field_errors: { type: object, additionalProperties: { type: string } }
        row_errors: { type: array, items: { $ref: "#/components/schemas/RowError" }, description: "Present for a refused import." }

    RowError:
      type: object
      required: [row_number, column_name, message]
      properties:
        row_number: { type: integer }
        column_name: { type: string }
        message: { type: string }

    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    EmailSignInStart:
      type: object
      required: [email]
      properties:
        email: { type: string }

    EmailSignInVerification:
      type: object
      required: [email, code]
      properties:
        email: { type: string }
        code: { type: string }

    Session:
      type: object
      required: [token, driver_id]
      properties:
        token: { type: string }
        driver_id: { type: string, format: uuid }

    IdentityProvider:
      type: object
      required: [name, is_configured, flow, client_id, authorization_endpoint, token_endpoint, redirect_uri]
      properties:
        name: { $ref: "#/components/schemas/IdentityProviderName" }
        is_configured: { type: boolean }
        flow: { type: string, enum: [native, pkce, browser], x-go-type: string, description: "native is the Apple sheet, pkce runs in the app, and browser starts at /auth/oauth/browser." }
        client_id: { type: string, nullable: true }
        authorization_endpoint: { type: string, nullable: true }
        token_endpoint: { type: string, nullable: true }
        redirect_uri: { type: string, nullable: true }

    IdentityProviderList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/IdentityProvider" } }
        next_cursor: { type: string, nullable: true }

    Nonce:
      type: object
      required: [nonce]
      properties:
        nonce: { type: string }

    IdentityTokenSignIn:
      type: object
      required: [provider, id_token, nonce]
      properties:
        provider: { $ref: "#/components/schemas/IdentityProviderName" }
        id_token: { type: string }
        nonce: { type: string }

    LinkChallenge:
      type: object
      required: [link_token]
      properties:
        link_token: { type: string }

    IdentityLink:
      type: object
      required: [link_token, email, code]
      properties:
        link_token: { type: string }
        email: { type: string }
        code: { type: string }

    BrowserSignInStart:
      type: object
      required: [provider, code_challenge]
      properties:
        provider: { $ref: "#/components/schemas/IdentityProviderName" }
        code_challenge: { type: string, description: "The S256 PKCE challenge." }

    BrowserSignIn:
      type: object
      required: [authorization_url, redirect_uri]
      properties:
        authorization_url: { type: string }
        redirect_uri: { type: string, description: "The address of the app that ends the browser session." }

    BrowserCodeExchange:
      type: object
      required: [code, code_verifier]
      properties:
        code: { type: string }
        code_verifier: { type: string }

    OAuthCallbackForm:
      type: object
      properties:
        state: { type: string }
        code: { type: string }
        id_token: { type: string }
        error: { type: string }

    Driver:
      type: object
      required: [id, name, email]
      properties:
        id: { type: string, format: uuid }
        name: { type: string, nullable: true }
        email: { type: string }

    Provider:
      type: object
      required: [name, features, contact_email, contact_phone, contact_url]
      properties:
        name: { type: string }
        features: { type: array, items: { type: string, enum: [claims, budget_change, statements, km], x-go-type: string } }
        contact_email: { type: string, nullable: true }
        contact_phone: { type: string, nullable: true }
        contact_url: { type: string, nullable: true }

    DueItem:
      type: object
      description: A registration or service date that is overdue or within 30 days.
      required: [kind, due_date, days_remaining]
      properties:
        kind: { $ref: "#/components/schemas/NotificationKind" }
        due_date: { $ref: "#/components/schemas/Date" }
        days_remaining: { type: integer, description: "Negative when overdue." }

    Lease:
      type: object
      required:
        - id
        - lease_ref
        - vehicle
        - rego
        - start_date
        - end_date
        - term_months
        - months_elapsed
        - months_remaining
        - term_progress_percent
        - residual_amount
        - residual_includes_gst
        - annual_km_allowance
        - next_deduction_amount
        - next_deduction_date
        - is_next_deduction_estimated
        - pay_frequency
        - registration_due
        - next_service_due
        - due_items
        - is_electric
        - closed_on
        - is_closed
        - updated_at
        - driver
        - provider
      properties:
        id: { type: string, format: uuid }
        lease_ref: { type: string }
        vehicle: { type: string }
        rego: { type: string }
        start_date: { $ref: "#/components/schemas/Date" }
        end_date: { $ref: "#/components/schemas/Date" }
        term_months: { type: integer }
        months_elapsed: { type: integer }
        months_remaining: { type: integer }
        term_progress_percent: { type: integer }
        residual_amount: { $ref: "#/components/schemas/Money" }
        residual_includes_gst: { type: boolean, nullable: true }
        annual_km_allowance: { type: integer }
        next_deduction_amount: { $ref: "#/components/schemas/NullableMoney" }
        next_deduction_date: { $ref: "#/components/schemas/NullableDate" }
        is_next_deduction_estimated: { type: boolean }
        pay_frequency: { $ref: "#/components/schemas/PayFrequency" }
        registration_due: { $ref: "#/components/schemas/NullableDate" }
        next_service_due: { $ref: "#/components/schemas/NullableDate" }
        due_items: { type: array, items: { $ref: "#/components/schemas/DueItem" } }
        is_electric: { type: boolean }
        closed_on: { $ref: "#/components/schemas/NullableDate" }
        is_closed: { type: boolean, description: "A closed lease is read-only." }
        updated_at: { type: string, format: date-time }
        driver: { $ref: "#/components/schemas/Driver" }
        provider: { $ref: "#/components/schemas/Provider" }

    LeaseList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Lease" } }
        next_cursor: { type: string, nullable: true }

    EndOfTerm:
      type: object
      description: set_aside_per_pay is an estimate, and null when no pay remains.
      required:
        - end_date
        - days_remaining
        - residual_amount
        - residual_includes_gst
        - pay_frequency
        - remaining_pay_count
        - set_aside_per_pay
      properties:
        end_date: { $ref: "#/components/schemas/Date" }
        days_remaining: { type: integer }
        residual_amount: { $ref: "#/components/schemas/Money" }
        residual_includes_gst: { type: boolean, nullable: true }
        pay_frequency: { $ref: "#/components/schemas/PayFrequency" }
        remaining_pay_count: { type: integer }
        set_aside_per_pay: { $ref: "#/components/schemas/NullableMoney" }

    Balance:
      type: object
      description: The nullable fields are null until the provider sends a balance.
      required: [available, as_of, pending_claims_amount, pending_claims_count, available_after_pending]
      properties:
        available: { $ref: "#/components/schemas/NullableMoney" }
        as_of: { type: string, format: date-time, nullable: true }
        pending_claims_amount: { $ref: "#/components/schemas/Money" }
        pending_claims_count: { type: integer }
        available_after_pending: { $ref: "#/components/schemas/NullableMoney" }

    AmountPoint:
      type: object
      required: [date, amount]
      properties:
        date: { $ref: "#/components/schemas/Date" }
        amount: { $ref: "#/components/schemas/Money" }

    ForecastCategory:
      type: object
      nullable: true
      description: The category whose spending exceeds its budget by the most.
      required: [id, name, annual_budget, projected_annual_spend]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        annual_budget: { $ref: "#/components/schemas/Money" }
        projected_annual_spend: { $ref: "#/components/schemas/Money" }

    BalanceForecast:
      type: object
      description: An estimate. depletion_date is the first date with a balance below zero.
      required: [unavailable_reason, end_date, end_balance, depletion_date, responsible_category, points]
      properties:
        unavailable_reason: { type: string, nullable: true, enum: [no_balance, no_budgets, lease_ended, null], x-go-type: string }
        end_date: { $ref: "#/components/schemas/Date" }
        end_balance: { $ref: "#/components/schemas/NullableMoney" }
        depletion_date: { $ref: "#/components/schemas/NullableDate" }
        responsible_category: { $ref: "#/components/schemas/ForecastCategory" }
        points: { type: array, items: { $ref: "#/components/schemas/AmountPoint" } }

    Transaction:
      type: object
      required: [id, category_id, category_name, date, amount, source, description, claim_id]
      properties:
        id: { type: string, format: uuid }
        category_id: { type: string, format: uuid }
        category_name: { type: string }
        date: { $ref: "#/components/schemas/Date" }
        amount: { $ref: "#/components/schemas/Money" }
        source: { $ref: "#/components/schemas/TransactionSource" }
        description: { type: string, nullable: true }
        claim_id: { type: string, format: uuid, nullable: true }

    TransactionList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Transaction" } }
        next_cursor: { type: string, nullable: true }

    Budget:
      type: object
      description: year_start and year_end bound the current lease year. suggested_annual_budget is the projection rounded up to $10.
      required:
        - id
        - lease_id
        - name
        - cost_type
        - annual_budget
        - spent_ytd
        - remaining
        - spent_percent
        - as_of
        - year_start
        - year_end
        - elapsed_days
        - year_elapsed_percent
        - projected_annual_spend
        - is_early_projection
        - over_budget_risk
        - risk_reason
        - depletion_date
        - suggested_annual_budget
      properties:
        id: { type: string, format: uuid }
        lease_id: { type: string, format: uuid }
        name: { type: string }
        cost_type: { $ref: "#/components/schemas/CostType" }
        annual_budget: { $ref: "#/components/schemas/Money" }
        spent_ytd: { $ref: "#/components/schemas/Money" }
        remaining: { $ref: "#/components/schemas/Money" }
        spent_percent: { type: integer, description: "May exceed 100." }
        as_of: { type: string, format: date-time }
        year_start: { $ref: "#/components/schemas/Date" }
        year_end: { $ref: "#/components/schemas/Date" }
        elapsed_days: { type: integer }
        year_elapsed_percent: { type: integer }
        projected_annual_spend: { $ref: "#/components/schemas/Money" }
        is_early_projection: { type: boolean, description: "True in the first 30 days of the lease year." }
        over_budget_risk: { type: boolean }
        risk_reason: { type: string, nullable: true, enum: [over_budget, spend_threshold, projection, null], x-go-type: string }
        depletion_date: { $ref: "#/components/schemas/NullableDate" }
        suggested_annual_budget: { $ref: "#/components/schemas/NullableMoney" }

    BudgetTotals:
      type: object
      required: [annual_budget, spent_ytd, remaining, projected_annual_spend, spent_percent, at_risk_count, elapsed_days]
      properties:
        annual_budget: { $ref: "#/components/schemas/Money" }
        spent_ytd: { $ref: "#/components/schemas/Money" }
        remaining: { $ref: "#/components/schemas/Money" }
        projected_annual_spend: { $ref: "#/components/schemas/Money" }
        spent_percent: { type: integer }
        at_risk_count: { type: integer }
        elapsed_days: { type: integer, nullable: true, description: "Null unless all categories share one lease year." }

    BudgetList:
      type: object
      required: [items, next_cursor, totals]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Budget" } }
        next_cursor: { type: string, nullable: true }
        totals: { $ref: "#/components/schemas/BudgetTotals" }

    BudgetDetail:
      allOf:
        - $ref: "#/components/schemas/Budget"
        - type: object
          required: [points]
          properties:
            points: { type: array, items: { $ref: "#/components/schemas/AmountPoint" }, description: "Cumulative spend from year_start to today." }

    DeductionEstimate:
      type: object
      required: [current_deduction, new_deduction, est_deduction_delta, pay_frequency]
      properties:
        current_deduction: { $ref: "#/components/schemas/Money" }
        new_deduction: { $ref: "#/components/schemas/Money" }
        est_deduction_delta: { $ref: "#/components/schemas/Money" }
        pay_frequency: { $ref: "#/components/schemas/PayFrequency" }

    NewBudgetRequest:
      type: object
      required: [category_id, new_annual]
      properties:
        category_id: { type: string, format: uuid }
        new_annual: { $ref: "#/components/schemas/MoneyInput" }
        note: { type: string, maxLength: 1000 }

    BudgetRequestFields:
      type: object
      description: The fields of a request that the driver and the feed share.
      required:
        - id
        - previous_annual
        - new_annual
        - est_deduction_delta
        - note
        - state
        - reason
        - created_at
        - decided_at
      properties:
        id: { type: string, format: uuid }
        previous_annual: { $ref: "#/components/schemas/Money" }
        new_annual: { $ref: "#/components/schemas/Money" }
        est_deduction_delta: { $ref: "#/components/schemas/Money" }
        note: { type: string }
        state: { $ref: "#/components/schemas/RequestState" }
        reason: { type: string, nullable: true }
        created_at: { type: string, format: date-time }
        decided_at: { type: string, format: date-time, nullable: true }

    BudgetRequest:
      allOf:
        - $ref: "#/components/schemas/BudgetRequestFields"
        - type: object
          required: [category_id, category_name]
          properties:
            category_id: { type: string, format: uuid }
            category_name: { type: string }

    BudgetRequestList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/BudgetRequest" } }
        next_cursor: { type: string, nullable: true }

    MediaForm:
      type: object
      required: [file]
      properties:
        file: { type: string, format: binary }

    Upload:
      type: object
      required: [image_key, ocr_amount, ocr_date, suggested_category_id]
      properties:
        image_key: { type: string }
        ocr_amount: { $ref: "#/components/schemas/NullableMoney" }
        ocr_date: { $ref: "#/components/schemas/NullableDate" }
        suggested_category_id: { type: string, format: uuid, nullable: true }

    NewClaim:
      type: object
      required: [id, category_id, image_key, amount, receipt_date]
      properties:
        id: { type: string, format: uuid }
        category_id: { type: string, format: uuid }
        image_key: { type: string }
        amount: { $ref: "#/components/schemas/MoneyInput" }
        receipt_date: { $ref: "#/components/schemas/Date" }

    ClaimFields:
      type: object
      description: The fields of a claim that the driver and the feed share.
      required:
        - id
        - kind
        - image_key
        - amount
        - receipt_date
        - ocr_amount
        - ocr_date
        - state
        - reason
        - paid_on
        - start_km
        - end_km
        - distance_km
        - created_at
        - updated_at
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/ClaimKind" }
        image_key: { type: string }
        amount: { $ref: "#/components/schemas/Money" }
        receipt_date: { $ref: "#/components/schemas/Date" }
        ocr_amount: { $ref: "#/components/schemas/NullableMoney" }
        ocr_date: { $ref: "#/components/schemas/NullableDate" }
        state: { $ref: "#/components/schemas/ClaimState" }
        reason: { type: string, nullable: true }
        paid_on: { $ref: "#/components/schemas/NullableDate" }
        start_km: { type: integer, nullable: true }
        end_km: { type: integer, nullable: true }
        distance_km: { type: integer, nullable: true }
        created_at: { type: string, format: date-time }
        updated_at: { type: string, format: date-time }

    Claim:
      allOf:
        - $ref: "#/components/schemas/ClaimFields"
        - type: object
          required: [lease_id, category_id, category_name]
          properties:
            lease_id: { type: string, format: uuid }
            category_id: { type: string, format: uuid }
            category_name: { type: string }

    ClaimList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Claim" } }
        next_cursor: { type: string, nullable: true }

    ClaimEvent:
      type: object
      required: [state, at]
      properties:
        state: { $ref: "#/components/schemas/ClaimState" }
        at: { type: string, format: date-time }

    ClaimDetail:
      allOf:
        - $ref: "#/components/schemas/Claim"
        - type: object
          required: [events]
          properties:
            events: { type: array, items: { $ref: "#/components/schemas/ClaimEvent" }, description: "Oldest first." }

    Duplicate:
      type: object
      required: [kind, amount, date, category_name, claim_id]
      properties:
        kind: { type: string, enum: [same_image, same_claim, card_transaction], x-go-type: string }
        amount: { $ref: "#/components/schemas/Money" }
        date: { $ref: "#/components/schemas/Date" }
        category_name: { type: string }
        claim_id: { type: string, format: uuid, nullable: true }

    DuplicateList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Duplicate" } }
        next_cursor: { type: string, nullable: true }

    ChargingRate:
      type: object
      required: [effective_from, cents_per_km]
      properties:
        effective_from: { $ref: "#/components/schemas/Date" }
        cents_per_km: { type: string }

    DistanceRange:
      type: object
      required: [start_km, end_km]
      properties:
        start_km: { type: integer }
        end_km: { type: integer }

    HomeCharging:
      type: object
      required:
        - is_available
        - rates
        - readings
        - claimed_ranges
        - suggested_start_reading_id
        - suggested_end_reading_id
        - suggested_category_id
      properties:
        is_available: { type: boolean, description: "True for an open electric lease whose provider has rates and the km feature." }
        rates: { type: array, items: { $ref: "#/components/schemas/ChargingRate" } }
        readings: { type: array, items: { $ref: "#/components/schemas/Reading" }, description: "Oldest first." }
        claimed_ranges: { type: array, items: { $ref: "#/components/schemas/DistanceRange" } }
        suggested_start_reading_id: { type: string, format: uuid, nullable: true }
        suggested_end_reading_id: { type: string, format: uuid, nullable: true }
        suggested_category_id: { type: string, format: uuid, nullable: true }

    ChargingSegment:
      type: object
      required: [start_date, end_date, distance_km, cents_per_km]
      properties:
        start_date: { $ref: "#/components/schemas/Date" }
        end_date: { $ref: "#/components/schemas/Date" }
        distance_km: { type: integer }
        cents_per_km: { type: string }

    HomeChargingEstimate:
      type: object
      required: [distance_km, amount, segments]
      properties:
        distance_km: { type: integer }
        amount: { $ref: "#/components/schemas/Money" }
        segments: { type: array, items: { $ref: "#/components/schemas/ChargingSegment" } }

    NewHomeChargingClaim:
      type: object
      required: [id, category_id, image_key, start_reading_id, end_reading_id]
      properties:
        id: { type: string, format: uuid }
        category_id: { type: string, format: uuid }
        image_key: { type: string }
        start_reading_id: { type: string, format: uuid }
        end_reading_id: { type: string, format: uuid }

    NewReading:
      type: object
      required: [id, reading_km, date]
      properties:
        id: { type: string, format: uuid }
        reading_km: { type: integer, minimum: 0, maximum: 9999999 }
        date: { $ref: "#/components/schemas/Date" }

    ReadingUpdate:
      type: object
      required: [reading_km, date]
      properties:
        reading_km: { type: integer, minimum: 0, maximum: 9999999 }
        date: { $ref: "#/components/schemas/Date" }

    Reading:
      type: object
      required: [id, reading_km, date, is_start, is_editable]
      properties:
        id: { type: string, format: uuid }
        reading_km: { type: integer }
        date: { $ref: "#/components/schemas/Date" }
        is_start: { type: boolean, description: "The start_odometer_km of the lease, whose id it carries." }
        is_editable: { type: boolean }

    DistancePoint:
      type: object
      required: [date, driven_km]
      properties:
        date: { $ref: "#/components/schemas/Date" }
        driven_km: { type: integer }

    ReadingSummary:
      type: object
      description: fbt_reading_date is 31 March while a reading for the end of the FBT year is due, and otherwise null.
      required:
        - driven_km
        - allowance_to_date_km
        - annual_km_allowance
        - projected_annual_km
        - baseline_date
        - is_baseline_at_start
        - pace_difference_km
        - term_allowance_km
        - projected_term_km
        - projected_term_difference_km
        - fbt_reading_date
        - points
      properties:
        driven_km: { type: integer, nullable: true, description: "Null with no reading." }
        allowance_to_date_km: { type: integer }
        annual_km_allowance: { type: integer }
        projected_annual_km: { type: integer, nullable: true, description: "Null with fewer than two readings." }
        baseline_date: { $ref: "#/components/schemas/NullableDate" }
        is_baseline_at_start: { type: boolean }
        pace_difference_km: { type: integer, nullable: true, description: "Driven minus the allowance at the latest reading. Null unless the baseline is at the start." }
        term_allowance_km: { type: integer }
        projected_term_km: { type: integer, nullable: true, description: "Null unless the baseline is at the start." }
        projected_term_difference_km: { type: integer, nullable: true }
        fbt_reading_date: { $ref: "#/components/schemas/NullableDate" }
        points: { type: array, items: { $ref: "#/components/schemas/DistancePoint" }, description: "Oldest first." }

    ReadingList:
      type: object
      required: [items, next_cursor, summary]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Reading" } }
        next_cursor: { type: string, nullable: true }
        summary: { $ref: "#/components/schemas/ReadingSummary" }

    Statement:
      type: object
      required: [id, lease_id, period_start, period_end, size_bytes, file_name, updated_at]
      properties:
        id: { type: string, format: uuid }
        lease_id: { type: string, format: uuid }
        period_start: { $ref: "#/components/schemas/Date" }
        period_end: { $ref: "#/components/schemas/Date" }
        size_bytes: { type: integer }
        file_name: { type: string }
        updated_at: { type: string, format: date-time, description: "Changes when the PDF is replaced." }

    StatementList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Statement" } }
        next_cursor: { type: string, nullable: true }

    StatementForm:
      type: object
      required: [lease_ref, period_start, period_end, file]
      properties:
        lease_ref: { type: string }
        period_start: { $ref: "#/components/schemas/Date" }
        period_end: { $ref: "#/components/schemas/Date" }
        file: { type: string, format: binary }

    Prefs:
      type: object
      required: [claims, budget, service, registration, lease, lock_enabled]
      properties:
        claims: { type: boolean }
        budget: { type: boolean }
        service: { type: boolean }
        registration: { type: boolean }
        lease: { type: boolean }
        lock_enabled: { type: boolean }

    PrefsUpdate:
      type: object
      description: An absent field keeps its value.
      properties:
        claims: { type: boolean }
        budget: { type: boolean }
        service: { type: boolean }
        registration: { type: boolean }
        lease: { type: boolean }
        lock_enabled: { type: boolean }

    Device:
      type: object
      required: [token, platform]
      properties:
        token: { type: string }
        platform: { $ref: "#/components/schemas/Platform" }

    Notification:
      type: object
      description: A push carries notification_id, kind, lease_id, target_type and target_id as its data.
      required: [id, kind, title, body, lease_id, target_type, target_id, created_at, read_at]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/NotificationKind" }
        title: { type: string }
        body: { type: string }
        lease_id: { type: string, format: uuid }
        target_type: { $ref: "#/components/schemas/NotificationTarget" }
        target_id: { type: string, format: uuid }
        created_at: { type: string, format: date-time }
        read_at: { type: string, format: date-time, nullable: true }

    NotificationList:
      type: object
      required: [items, next_cursor, unread_count]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Notification" } }
        next_cursor: { type: string, nullable: true }
        unread_count: { type: integer }

    NotificationSelection:
      type: object
      properties:
        ids: { type: array, maxItems: 200, items: { type: string, format: uuid }, description: "All notifications when absent." }

    LiveUpdate:
      type: object
      required: [topic]
      properties:
        topic: { type: string, enum: [lease, balance, budgets, budget-requests, claims, readings, statements, notifications], x-go-type: string }

    ImportResult:
      type: object
      required: [created_count, updated_count, unchanged_count]
      properties:
        created_count: { type: integer }
        updated_count: { type: integer }
        unchanged_count: { type: integer }

    FeedClaim:
      allOf:
        - $ref: "#/components/schemas/ClaimFields"
        - type: object
          required: [lease_ref, driver_ref, category, is_possible_duplicate]
          properties:
            lease_ref: { type: string }
            driver_ref: { type: string }
            category: { type: string }
            is_possible_duplicate: { type: boolean }

    FeedClaimList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FeedClaim" } }
        next_cursor: { type: string, nullable: true }

    ClaimDecision:
      type: object
      required: [state]
      properties:
        state: { type: string, enum: [approved, rejected, reimbursed], x-go-type: string }
        reason: { type: string, maxLength: 1000 }
        paid_on: { $ref: "#/components/schemas/Date" }

    FeedBudgetRequest:
      allOf:
        - $ref: "#/components/schemas/BudgetRequestFields"
        - type: object
          required: [lease_ref, driver_ref, category, updated_at]
          properties:
            lease_ref: { type: string }
            driver_ref: { type: string }
            category: { type: string }
            updated_at: { type: string, format: date-time }

    FeedBudgetRequestList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FeedBudgetRequest" } }
        next_cursor: { type: string, nullable: true }

    BudgetRequestDecision:
      type: object
      required: [state]
      properties:
        state: { type: string, enum: [approved, declined], x-go-type: string }
        reason: { type: string, maxLength: 1000 }
        next_deduction_amount: { $ref: "#/components/schemas/MoneyInput" }

    FeedReading:
      type: object
      required: [id, lease_ref, reading_km, date, is_removed, updated_at]
      properties:
        id: { type: string, format: uuid }
        lease_ref: { type: string }
        reading_km: { type: integer }
        date: { $ref: "#/components/schemas/Date" }
        is_removed: { type: boolean, description: "True once replaced or deleted." }
        updated_at: { type: string, format: date-time }

    FeedReadingList:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/FeedReading" } }
        next_cursor: { type: string, nullable: true }
