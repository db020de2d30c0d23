openapi: 3.0.3
info:
  title: Respruce API
  version: 1.0.0
  description: |
    JSON is camelCase. A list is `{ items, nextCursor? }`. An error is RFC 9457 problem JSON with a
    stable `code`. Weekday 0 is Sunday.

    The client generates the UUID `id` of each record that it creates. The same request from the
    same owner returns the existing record; the same `id` with another owner or body is a 409
    `id_conflict`.

    Any operation can answer `invalid_request` (400), `unauthenticated` (401), `forbidden` or
    `account_closed` (403), `not_found` (404), `payload_too_large` (413), `rate_limited` (429) or
    `internal_error` (500). Each operation's description lists its other codes.
servers:
  - url: /
paths:
  /health:
    get:
      operationId: getHealth
      summary: Check that the server can reach its database
      responses:
        '200':
          description: The server is ready.
          content:
            application/json:
              schema:
                type: object
                required: [status]
                properties:
                  status: { type: string, enum: [ok] }
        default: { $ref: '#/components/responses/Problem' }
  /organization:
    get:
      operationId: getOrganization
      summary: Get the organization's public details
      responses:
        '200':
          description: The organization.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Organization' }
        default: { $ref: '#/components/responses/Problem' }
  /locations:
    get:
      operationId: listLocations
      summary: List the active drop-off sites
      responses:
        '200':
          description: Every active location, by name.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Location' } }
        default: { $ref: '#/components/responses/Problem' }
  /locations/{id}/rating:
    get:
      operationId: getLocationRating
      summary: Get a site's rating and its five newest reviews
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The rating. A site without one has a null `rating` and no reviews.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PlaceRating' }
        default: { $ref: '#/components/responses/Problem' }
  /accepted-categories:
    get:
      operationId: listAcceptedCategories
      summary: List the kinds of item that can be donated
      responses:
        '200':
          description: Every category, in display order.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AcceptedCategory' } }
        default: { $ref: '#/components/responses/Problem' }
  /receipts:
    post:
      operationId: createReceipt
      summary: Issue a receipt at a drop-off site and queue its e-mail
      description: >-
        422 codes: `invalid_email`, `unknown_location`, `unknown_category`, `too_far_from_site`,
        `donation_too_old`, `donation_in_future`.
      security: [{ session: [] }, { installation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ReceiptRequest' }
      responses:
        '200': { $ref: '#/components/responses/Receipt' }
        '201': { $ref: '#/components/responses/Receipt' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listReceipts
      summary: List the caller's receipts
      description: >-
        Lists this installation's guest receipts, the user's own, and those sent to the user's
        e-mail address.
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of receipts, newest donation first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Receipt' } }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /receipt-totals:
    get:
      operationId: listReceiptTotals
      summary: Count the caller's receipts and items by tax year
      security: [{ session: [] }, { installation: [] }]
      responses:
        '200':
          description: One entry per tax year, newest first. Void receipts do not count.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/ReceiptTotal' } }
        default: { $ref: '#/components/responses/Problem' }
  /receipts/{id}:
    get:
      operationId: getReceipt
      summary: Get one of the caller's receipts
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Receipt' }
        default: { $ref: '#/components/responses/Problem' }
  /receipts/{id}/retry:
    post:
      operationId: retryReceiptEmail
      summary: Queue a failed receipt e-mail again
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Receipt' }
        default: { $ref: '#/components/responses/Problem' }
  /receipts/{id}/pdf-link:
    post:
      operationId: createReceiptPdfLink
      summary: Create a two-minute link to a receipt's PDF
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201': { $ref: '#/components/responses/DownloadLink' }
        default: { $ref: '#/components/responses/Problem' }
  /downloads/{token}:
    get:
      operationId: getDownload
      summary: Fetch a private file through a short-lived link
      parameters:
        - { name: token, in: path, required: true, schema: { type: string, maxLength: 100 } }
      responses:
        '200': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Problem' }
  /files/{id}:
    get:
      operationId: getPublicFile
      summary: Fetch a public file, such as a cover image or a newsletter
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Problem' }
  /sign-in-codes:
    post:
      operationId: requestSignInCode
      summary: E-mail a six-digit sign-in code
      description: >-
        The response is the same whether or not the address has an account. A code replaces the
        previous one, and works once, for 10 minutes and five attempts. 422 code: `invalid_email`.
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [email]
              properties:
                email: { type: string, maxLength: 254 }
      responses:
        '204': { description: If the address has an account then a code is on its way. }
        default: { $ref: '#/components/responses/Problem' }
  /sessions:
    post:
      operationId: createSession
      summary: Sign in with a code or a password
      description: >-
        Every refusal is a 401 `invalid_credentials`, whether the address is unknown or the password
        or code is wrong, used or expired.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '201':
          description: The new session. It expires after 90 days without a request.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Session' }
        default: { $ref: '#/components/responses/Problem' }
  /sessions/current:
    delete:
      operationId: deleteSession
      summary: Revoke the session token of this request
      security: [{ session: [] }]
      responses:
        '204': { description: The token no longer works. }
        default: { $ref: '#/components/responses/Problem' }
  /me:
    get:
      operationId: getAccount
      summary: Get the signed-in user
      security: [{ session: [] }]
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteAccount
      summary: Delete the signed-in user's account
      description: >-
        Shifts stay under the user's name without coordinates, and issued receipts stay. 409 code:
        `last_staff_account`.
      security: [{ session: [] }]
      responses:
        '204': { description: The account is deleted and its sessions are revoked. }
        default: { $ref: '#/components/responses/Problem' }
  /me/password:
    put:
      operationId: setPassword
      summary: Set or change the password, and revoke the user's other sessions
      description: >-
        Needs `currentPassword` or a sign-in `code`, unless this session began with a code in the
        last 10 minutes. 422 codes: `confirmation_required`, `confirmation_failed`.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PasswordRequest' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/photo:
    put:
      operationId: setBadgePhoto
      summary: Replace the badge photo
      description: '422 code: `invalid_image`. 413 code: `image_too_large`.'
      security: [{ activeAccount: [] }]
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
    delete:
      operationId: deleteBadgePhoto
      summary: Remove the badge photo
      security: [{ session: [] }]
      responses:
        '200': { $ref: '#/components/responses/User' }
        default: { $ref: '#/components/responses/Problem' }
  /me/wallet-pass-link:
    post:
      operationId: createWalletPassLink
      summary: Create a two-minute link to the badge as a signed .pkpass file
      description: '409 code: `wallet_unavailable`, when the server has no pass certificate.'
      security: [{ activeAccount: [] }]
      responses:
        '201': { $ref: '#/components/responses/DownloadLink' }
        default: { $ref: '#/components/responses/Problem' }
  /badge-scans:
    post:
      operationId: scanBadge
      summary: Check the text of a scanned QR code
      security: [{ staff: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [code]
              properties:
                code:
                  { type: string, maxLength: 7089, description: Any text that a QR code can hold. }
      responses:
        '200':
          description: The result. A closed account's code and an unknown code get the same one.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/BadgeScan' }
        default: { $ref: '#/components/responses/Problem' }
  /applications:
    post:
      operationId: createApplication
      summary: Apply to become a volunteer or member
      description: >-
        The response is the same whether or not the address has an account. 422 code:
        `invalid_email`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ApplicationRequest' }
      responses:
        '200': { $ref: '#/components/responses/Application' }
        '201': { $ref: '#/components/responses/Application' }
        default: { $ref: '#/components/responses/Problem' }
  /clock-actions:
    post:
      operationId: createClockAction
      summary: Clock in or out
      description: >-
        A repeat of an applied action answers 200 at any age, with the shift in its current state. A
        refused action records nothing and can be sent again. A closed account can only clock out. A
        clock-out for a shift that the caller does not have is a 404. 409 codes:
        `already_clocked_in`, `shift_overlap`, `shift_already_closed`, `shift_auto_closed`,
        `warehouse_not_set`. 422 codes: `too_far_from_warehouse` (with `distanceMeters`),
        `unknown_role`, `action_too_old`, `action_in_future`, `shift_ends_before_start`.
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/ClockAction' }
      responses:
        '200': { $ref: '#/components/responses/Shift' }
        '201': { $ref: '#/components/responses/Shift' }
        default: { $ref: '#/components/responses/Problem' }
  /timesheet:
    get:
      operationId: getTimesheet
      summary: Get the caller's recent shifts and the totals of all earlier ones
      security: [{ session: [] }]
      responses:
        '200':
          description: The timesheet.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Timesheet' }
        default: { $ref: '#/components/responses/Problem' }
  /shifts:
    get:
      operationId: listShifts
      summary: List the caller's shifts in one month
      security: [{ session: [] }]
      parameters:
        - name: month
          in: query
          description: YYYY-MM. Defaults to the current month.
          schema: { type: string, pattern: '^(19|2\d)\d\d-(0[1-9]|1[0-2])$' }
      responses:
        '200':
          description: Every shift that began in the month, newest first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Shift' } }
        default: { $ref: '#/components/responses/Problem' }
  /shifts/{id}:
    get:
      operationId: getShift
      summary: Get one of the caller's shifts
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Shift' }
        default: { $ref: '#/components/responses/Problem' }
  /correction-requests:
    post:
      operationId: createCorrectionRequest
      summary: Ask staff to change a shift or add a missed one
      description: >-
        422 codes: `unknown_role`, `shift_ends_before_start`, `shift_too_long`, `shift_in_future`.
      security: [{ activeAccount: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewCorrectionRequest' }
      responses:
        '200': { $ref: '#/components/responses/CorrectionRequest' }
        '201': { $ref: '#/components/responses/CorrectionRequest' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listCorrectionRequests
      summary: List the caller's correction requests
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of requests, newest first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/CorrectionRequest' } }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /geo/suggest:
    get:
      operationId: suggestAddresses
      summary: Complete a partly typed Maine address
      parameters:
        - name: q
          in: query
          required: true
          allowEmptyValue: true
          allowReserved: true
          schema: { type: string, maxLength: 200 }
      responses:
        '200':
          description: Up to five addresses, most likely first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/AddressSuggestion' } }
        default: { $ref: '#/components/responses/Problem' }
  /geo/check:
    post:
      operationId: checkAddress
      summary: Geocode an address and check that it is in Maine
      description: '422 codes: `outside_state`, `address_not_found`.'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [address]
              properties:
                address: { type: string, maxLength: 200 }
      responses:
        '200':
          description: The address as typed, with its position.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/CheckedAddress' }
        default: { $ref: '#/components/responses/Problem' }
  /photos/{id}:
    put:
      operationId: uploadPhoto
      summary: Upload one photo for a pickup
      description: >-
        The photo is stored as an upright JPEG of at most 1600 px with no metadata, and is deleted
        after a day unless a pickup lists it. Codes: `invalid_image` (422), `image_too_large` (413).
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      requestBody: { $ref: '#/components/requestBodies/Image' }
      responses:
        '200': { $ref: '#/components/responses/UploadedPhoto' }
        '201': { $ref: '#/components/responses/UploadedPhoto' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: getPhoto
      summary: Fetch a photo as its owner or as staff
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/File' }
        default: { $ref: '#/components/responses/Problem' }
  /pickups:
    post:
      operationId: createPickup
      summary: Request the collection of a large donation
      description: >-
        422 codes: `invalid_pickup_date`, `outside_state`, `address_not_found`, `invalid_phone`,
        `invalid_email`, `unknown_photo`.
      security: [{ session: [] }, { installation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PickupRequest' }
      responses:
        '200': { $ref: '#/components/responses/Pickup' }
        '201': { $ref: '#/components/responses/Pickup' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listPickups
      summary: List the user's pickups and this installation's guest pickups
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of pickups, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Pickup' } }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /pickups/{id}:
    get:
      operationId: getPickup
      summary: Get one of the caller's pickups
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/Pickup' }
        default: { $ref: '#/components/responses/Problem' }
  /news:
    get:
      operationId: listNewsPosts
      summary: List the published news posts
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of posts, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPostPage' }
        default: { $ref: '#/components/responses/Problem' }
  /news/{id}:
    get:
      operationId: getNewsPost
      summary: Get a published news post
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/NewsPost' }
        default: { $ref: '#/components/responses/Problem' }
  /news/{id}/page:
    get:
      operationId: getNewsPostWebPage
      summary: Get a published news post as a web page, for sharing
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The page.
          content:
            text/html:
              schema: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /newsletters:
    get:
      operationId: listNewsletters
      summary: List the newsletter issues
      responses:
        '200':
          description: The 300 newest issues, newest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Newsletter' } }
        default: { $ref: '#/components/responses/Problem' }
  /videos:
    get:
      operationId: listVideos
      summary: List the Fun Finds videos
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of videos, newest first.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VideoPage' }
        default: { $ref: '#/components/responses/Problem' }
  /videos/{id}:
    get:
      operationId: getVideo
      summary: Get a Fun Finds video
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The video.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Video' }
        default: { $ref: '#/components/responses/Problem' }
  /events:
    get:
      operationId: listEvents
      summary: List the collection events that have not ended
      description: A cancelled event stays listed until its end, so that apps can tell their users.
      responses:
        '200':
          description: The 200 soonest events, soonest first.
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/Event' } }
        default: { $ref: '#/components/responses/Problem' }
  /notifications:
    get:
      operationId: listNotifications
      summary: List the user's notifications of the last 90 days
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200': { $ref: '#/components/responses/NotificationList' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/unread-count:
    get:
      operationId: getUnreadNotificationCount
      summary: Count the user's unread notifications
      security: [{ session: [] }]
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/UnreadNotificationCount' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/read:
    post:
      operationId: markNotificationsRead
      summary: Mark the notifications in `ids` as read, or all of them without `ids`
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              properties:
                ids: { $ref: '#/components/schemas/NotificationIds' }
      responses:
        '204': { description: They are marked as read. }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/undelivered:
    get:
      operationId: listUndeliveredNotifications
      summary: List the alerts that the registered device has yet to raise
      description: >-
        Up to 20 unread notifications of the last 3 days, oldest first. The list is empty unless
        `X-Push-Token` is the user's stored `pushToken`.
      security: [{ session: [] }]
      parameters:
        - name: X-Push-Token
          in: header
          required: true
          schema: { $ref: '#/components/schemas/PushToken' }
      responses:
        '200': { $ref: '#/components/responses/NotificationList' }
        default: { $ref: '#/components/responses/Problem' }
  /notifications/delivered:
    post:
      operationId: markNotificationsDelivered
      summary: Acknowledge the alerts that the device has raised
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [ids]
              properties:
                ids: { $ref: '#/components/schemas/NotificationIds' }
      responses:
        '204': { description: They are marked as delivered. }
        default: { $ref: '#/components/responses/Problem' }
  /notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Get the kinds of notification that the user accepts
      security: [{ session: [] }]
      responses:
        '200': { $ref: '#/components/responses/NotificationPrefs' }
        default: { $ref: '#/components/responses/Problem' }
    patch:
      operationId: updateNotificationPreferences
      summary: Change some preferences, or register the device that raises alerts
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NotificationPrefsChanges' }
      responses:
        '200': { $ref: '#/components/responses/NotificationPrefs' }
        default: { $ref: '#/components/responses/Problem' }
  /equipment-requests:
    post:
      operationId: createEquipmentRequest
      summary: Request refurbished equipment for an organization
      security: [{ activeAccount: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/NewEquipmentRequest' }
      responses:
        '200': { $ref: '#/components/responses/EquipmentRequest' }
        '201': { $ref: '#/components/responses/EquipmentRequest' }
        default: { $ref: '#/components/responses/Problem' }
    get:
      operationId: listEquipmentRequests
      summary: List the user's equipment requests
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Cursor'
        - $ref: '#/components/parameters/Limit'
      responses:
        '200':
          description: One page of requests, newest first.
          content:
            application/json:
              schema:
                type: object
                additionalProperties: false
                required: [items]
                properties:
                  items: { type: array, items: { $ref: '#/components/schemas/EquipmentRequest' } }
                  nextCursor: { type: string }
        default: { $ref: '#/components/responses/Problem' }
  /equipment-requests/{id}:
    get:
      operationId: getEquipmentRequest
      summary: Get one of the user's equipment requests
      security: [{ session: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/EquipmentRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /equipment-requests/{id}/cancel:
    post:
      operationId: cancelEquipmentRequest
      summary: Cancel a submitted equipment request
      description: '409 code: `status_conflict`, when staff have already decided.'
      security: [{ activeAccount: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200': { $ref: '#/components/responses/EquipmentRequest' }
        default: { $ref: '#/components/responses/Problem' }
  /assistant:
    post:
      operationId: askAssistant
      summary: Answer a question from the FAQ, accepted categories, sites and events
      description: |
        A device gets 20 answers per local day, then `question_limit_reached` (429). The question
        is neither stored nor logged. Send no token with this request.
      parameters:
        - name: X-Device-Id
          in: header
          required: true
          description: A random id that is used only to count questions.
          schema: { type: string, minLength: 1, maxLength: 200 }
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [question]
              properties:
                question: { type: string, maxLength: 500, pattern: '\S' }
                lat: { $ref: '#/components/schemas/Latitude' }
                lng: { $ref: '#/components/schemas/Longitude' }
      responses:
        '200':
          description: The answer.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/AssistantAnswer' }
        default: { $ref: '#/components/responses/Problem' }
  /hours-letters/preview:
    get:
      operationId: previewHoursLetter
      summary: Count the shifts that an hours letter would include and leave out
      description: Can answer `invalid_date_range` (422).
      security: [{ session: [] }]
      parameters:
        - { name: from, in: query, required: true, schema: { type: string, format: date } }
        - { name: to, in: query, required: true, schema: { type: string, format: date } }
      responses:
        '200':
          description: The totals of the letter, and the shifts that it would leave out.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/HoursLetterPreview' }
        default: { $ref: '#/components/responses/Problem' }
  /hours-letters:
    post:
      operationId: createHoursLetter
      summary: Issue a letter for the caller's shifts that began from `from` through `to`
      description: |
        While the shifts are unchanged, a repeated request links to the same letter. Can answer
        `invalid_date_range` or `no_eligible_shifts` (422), or `organization_incomplete` (409).
      security: [{ session: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [from, to]
              properties:
                from: { type: string, format: date }
                to: { type: string, format: date }
      responses:
        '201': { $ref: '#/components/responses/DownloadLink' }
        default: { $ref: '#/components/responses/Problem' }
  /giving-statements:
    post:
      operationId: createGivingStatement
      summary: Issue a statement of the caller's valid receipts in one tax year
      description: |
        While the receipts are unchanged, a repeated request links to the same statement. Can
        answer `no_eligible_receipts` (422) or `organization_incomplete` (409).
      security: [{ session: [] }, { installation: [] }]
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              additionalProperties: false
              required: [taxYear]
              properties:
                taxYear: { type: integer, minimum: 1900, maximum: 2999 }
      responses:
        '201': { $ref: '#/components/responses/DownloadLink' }
        default: { $ref: '#/components/responses/Problem' }
  /pickups/{id}/certificate:
    get:
      operationId: getPickupCertificate
      summary: Get the state of a pickup's data destruction certificate
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '200':
          description: The state. A void certificate counts as not issued.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/PickupCertificate' }
        default: { $ref: '#/components/responses/Problem' }
  /pickups/{id}/certificate/pdf-link:
    post:
      operationId: createCertificatePdfLink
      summary: Create a two-minute link to a pickup's valid certificate
      security: [{ session: [] }, { installation: [] }]
      parameters:
        - $ref: '#/components/parameters/Id'
      responses:
        '201': { $ref: '#/components/responses/DownloadLink' }
        default: { $ref: '#/components/responses/Problem' }
  /summary:
    get:
      operationId: getVolunteerSummary
      summary: Get everything that the watch, the widgets and the live activity show
      security: [{ session: [] }]
      responses:
        '200':
          description: The caller's summary.
          content:
            application/json:
              schema: { $ref: '#/components/schemas/VolunteerSummary' }
        default: { $ref: '#/components/responses/Problem' }
components:
  securitySchemes:
    installation:
      type: apiKey
      in: header
      name: X-Installation-Token
      description: A random secret of 22 to 200 characters that owns a guest's records.
    session:
      type: http
      scheme: bearer
      description: The session token of any account, active or closed.
    activeAccount:
      type: http
      scheme: bearer
      description: The session token of an active account.
    staff:
      type: http
      scheme: bearer
      description: The session token of an active staff account.
  parameters:
    Id: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    Cursor:
      name: cursor
      in: query
      description: The `nextCursor` of the previous page.
      schema: { type: string, maxLength: 200 }
    Limit:
      name: limit
      in: query
      schema: { type: integer, minimum: 1, maximum: 100, default: 30 }
  requestBodies:
    Image:
      description: The bytes of one image of at most 8 MB and 40 megapixels.
      required: true
      content:
        image/*:
          schema: { type: string, format: binary }
  responses:
    Problem:
      description: The request failed.
      content:
        application/problem+json:
          schema: { $ref: '#/components/schemas/Problem' }
    File:
      description: The file's bytes.
      content:
        '*/*':
          schema: { type: string, format: binary }
    DownloadLink:
      description: A link that works for two minutes without a token.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/DownloadLink' }
    Receipt:
      description: The receipt.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Receipt' }
    User:
      description: The signed-in user.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/User' }
    Application:
      description: The application was received.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Application' }
    Shift:
      description: The shift.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Shift' }
    CorrectionRequest:
      description: The correction request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/CorrectionRequest' }
    UploadedPhoto:
      description: The photo is stored.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [id]
            properties:
              id: { type: string, format: uuid }
    Pickup:
      description: The pickup.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/Pickup' }
    NotificationList:
      description: The notifications.
      content:
        application/json:
          schema:
            type: object
            additionalProperties: false
            required: [items]
            properties:
              items: { type: array, items: { $ref: '#/components/schemas/Notification' } }
              nextCursor: { type: string }
    NotificationPrefs:
      description: The user's preferences.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/NotificationPrefs' }
    EquipmentRequest:
      description: The equipment request.
      content:
        application/json:
          schema: { $ref: '#/components/schemas/EquipmentRequest' }
  schemas:
    Problem:
      type: object
      required: [type, title, status, code, detail]
      properties:
        type: { type: string }
        title: { type: string }
        status: { type: integer }
        code: { type: string }
        detail: { type: string }
        retryAfterSeconds: { type: integer }
        errors:
          type: array
          items:
            type: object
            properties:
              path: { type: string }
              message: { type: string }
    Latitude: { type: number, minimum: -90, maximum: 90 }
    Longitude: { type: number, minimum: -180, maximum: 180 }
    DownloadLink:
      type: object
      additionalProperties: false
      required: [url, fileName, expiresAt]
      properties:
        url: { type: string }
        fileName: { type: string }
        expiresAt: { type: string, format: date-time }
    Organization:
      type: object
      additionalProperties: false
      required: [name, story, impact, warehouse, shiftRoles]
      properties:
        name: { type: string }
        legalName: { type: string, nullable: true }
        ein: { type: string, nullable: true }
        address: { type: string, nullable: true }
        email: { type: string, nullable: true }
        phone: { type: string, nullable: true }
        website: { type: string, nullable: true }
        story: { type: string, description: Markdown. }
        impact:
          type: array
          items:
            type: object
            required: [label, value]
            properties:
              label: { type: string }
              value: { type: integer }
        warehouse:
          type: object
          nullable: true
          description: Null until staff set it.
          required: [name, lat, lng]
          properties:
            name: { type: string }
            address: { type: string, nullable: true }
            lat: { $ref: '#/components/schemas/Latitude' }
            lng: { $ref: '#/components/schemas/Longitude' }
        shiftRoles: { type: array, items: { type: string } }
    HoursInterval:
      type: object
      description: A `close` earlier than `open` is on the next day. `24:00` is a valid `close`.
      additionalProperties: false
      required: [weekday, open, close]
      properties:
        weekday: { type: integer, minimum: 0, maximum: 6 }
        open: { type: string, pattern: '^\d\d:\d\d$' }
        close: { type: string, pattern: '^\d\d:\d\d$' }
    Location:
      type: object
      additionalProperties: false
      required: [id, name, address, lat, lng, donationHours, closedDates, timezone, active, notes]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        placeId: { type: string, nullable: true }
        storeHours:
          type: array
          nullable: true
          items: { $ref: '#/components/schemas/HoursInterval' }
        donationHours: { type: array, items: { $ref: '#/components/schemas/HoursInterval' } }
        closedDates: { type: array, items: { type: string, format: date } }
        timezone: { type: string }
        active: { type: boolean }
        notes: { type: string }
        rating: { type: number, nullable: true }
        ratingCount: { type: integer, nullable: true }
    PlaceRating:
      type: object
      additionalProperties: false
      required: [placeId, rating, count, reviews, fetchedAt]
      properties:
        placeId: { type: string, nullable: true }
        rating: { type: number, nullable: true }
        count: { type: integer }
        reviews:
          type: array
          maxItems: 5
          items:
            type: object
            required: [author, rating, text, time]
            properties:
              author: { type: string }
              rating: { type: integer }
              text: { type: string }
              time: { type: string, format: date-time }
        fetchedAt: { type: string, format: date-time, nullable: true }
    AcceptedCategory:
      type: object
      additionalProperties: false
      required: [id, name, section, icon, summary, status, note, keywords]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        section: { type: string }
        icon: { type: string, description: A Material Design Icons name. }
        summary: { type: string }
        status: { type: string, enum: [accepted, accepted_note] }
        note: { type: string }
        keywords: { type: array, items: { type: string } }
    ReceiptItem:
      type: object
      additionalProperties: false
      required: [category, qty, condition]
      properties:
        category: { type: string, maxLength: 100, description: The name of an accepted category. }
        qty: { type: integer, minimum: 1, maximum: 99 }
        condition: { type: string, enum: [working, not_working] }
        description: { type: string, maxLength: 200 }
    ReceiptRequest:
      type: object
      additionalProperties: false
      required: [id, locationId, email, donorName, items, lat, lng]
      properties:
        id: { type: string, format: uuid }
        locationId: { type: string, format: uuid }
        email: { type: string, maxLength: 254 }
        donorName: { type: string, pattern: '\S', maxLength: 120 }
        items:
          type: array
          minItems: 1
          maxItems: 50
          items: { $ref: '#/components/schemas/ReceiptItem' }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        donatedAt:
          type: string
          format: date-time
          description: Up to 7 days ago. Defaults to the server's time.
    Receipt:
      type: object
      additionalProperties: false
      required:
        [
          id,
          number,
          verificationCode,
          locationId,
          siteName,
          siteAddress,
          issuer,
          donorName,
          email,
          items,
          donatedAt,
          donationDate,
          createdAt,
          issueDate,
          emailStatus,
          isVoid,
        ]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        verificationCode: { type: string }
        locationId: { type: string, format: uuid, nullable: true }
        siteName: { type: string }
        siteAddress: { type: string }
        issuer:
          type: object
          required: [legalName, address, ein]
          properties:
            legalName: { type: string }
            address: { type: string }
            ein: { type: string }
            email: { type: string, nullable: true }
            phone: { type: string, nullable: true }
        donorName: { type: string }
        email: { type: string }
        items: { type: array, items: { $ref: '#/components/schemas/ReceiptItem' } }
        donatedAt: { type: string, format: date-time }
        donationDate: { type: string, format: date, description: In the site's timezone. }
        createdAt: { type: string, format: date-time }
        issueDate: { type: string, format: date, description: In the site's timezone. }
        emailStatus: { type: string, enum: [queued, sent, failed] }
        isVoid: { type: boolean }
    ReceiptTotal:
      type: object
      additionalProperties: false
      required: [taxYear, receiptCount, itemCount]
      properties:
        taxYear: { type: integer }
        receiptCount: { type: integer }
        itemCount: { type: integer }
    UserRole: { type: string, enum: [volunteer, member, staff] }
    SignInCode: { type: string, pattern: '^[0-9]{6}$' }
    BadgePhotoUrl:
      type: string
      nullable: true
      description: A `data:` URL, so the photo has no public address and shows offline.
    User:
      type: object
      additionalProperties: false
      required:
        [id, email, displayName, photoUrl, role, accountStatus, badgeCode, hasPassword, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        displayName: { type: string }
        photoUrl: { $ref: '#/components/schemas/BadgePhotoUrl' }
        role: { $ref: '#/components/schemas/UserRole' }
        accountStatus: { type: string, enum: [active, closed] }
        badgeCode:
          type: string
          nullable: true
          description: The text of the badge's QR code. Null while the account is closed.
        hasPassword: { type: boolean }
        createdAt: { type: string, format: date-time }
    Credentials:
      type: object
      description: An address with either `password` or `code`.
      additionalProperties: false
      required: [email]
      minProperties: 2
      maxProperties: 2
      properties:
        email: { type: string, maxLength: 254 }
        password: { type: string, minLength: 1, maxLength: 200 }
        code: { $ref: '#/components/schemas/SignInCode' }
    Session:
      type: object
      additionalProperties: false
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: '#/components/schemas/User' }
    PasswordRequest:
      type: object
      additionalProperties: false
      required: [newPassword]
      maxProperties: 2
      properties:
        newPassword: { type: string, minLength: 10, maxLength: 200 }
        currentPassword: { type: string, minLength: 1, maxLength: 200 }
        code: { $ref: '#/components/schemas/SignInCode' }
    BadgeScan:
      type: object
      additionalProperties: false
      required: [isValid]
      properties:
        isValid: { type: boolean }
        holder:
          type: object
          description: Present when `isValid` is true.
          additionalProperties: false
          required: [displayName, role, photoUrl, createdAt]
          properties:
            displayName: { type: string }
            role: { $ref: '#/components/schemas/UserRole' }
            photoUrl: { $ref: '#/components/schemas/BadgePhotoUrl' }
            createdAt: { type: string, format: date-time }
    ApplicationRequest:
      type: object
      additionalProperties: false
      required: [id, displayName, email, role]
      properties:
        id: { type: string, format: uuid }
        displayName: { type: string, pattern: '\S', maxLength: 120 }
        email: { type: string, maxLength: 254 }
        role: { type: string, enum: [volunteer, member] }
        message: { type: string, maxLength: 2000 }
    Application:
      type: object
      additionalProperties: false
      required: [id, email, createdAt]
      properties:
        id: { type: string, format: uuid }
        email: { type: string }
        createdAt: { type: string, format: date-time }
    ClockAction:
      type: object
      description: A clock-in also requires `role`, `lat` and `lng`.
      additionalProperties: false
      required: [id, type, shiftId, occurredAt]
      properties:
        id: { type: string, format: uuid }
        type: { type: string, enum: [clock_in, clock_out] }
        shiftId: { type: string, format: uuid, description: The client generates it at clock-in. }
        occurredAt:
          type: string
          format: date-time
          description: From 24 hours before the server's time to 5 minutes after it.
        role: { type: string, maxLength: 100 }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
    Shift:
      type: object
      description: The minutes of an open shift are 0.
      additionalProperties: false
      required:
        [
          id,
          userId,
          role,
          status,
          needsReview,
          localDate,
          clockIn,
          clockOut,
          grossMinutes,
          lunchMinutes,
          netMinutes,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        role: { type: string }
        status: { type: string, enum: [open, closed, auto_closed] }
        needsReview: { type: boolean, description: True from auto-close until staff review it. }
        localDate: { type: string, format: date, description: The day that the shift counts for. }
        clockIn: { type: string, format: date-time }
        clockOut: { type: string, format: date-time, nullable: true }
        inLat: { type: number, nullable: true }
        inLng: { type: number, nullable: true }
        outLat: { type: number, nullable: true }
        outLng: { type: number, nullable: true }
        grossMinutes: { type: integer }
        lunchMinutes: { type: integer }
        netMinutes: { type: integer }
    Timesheet:
      type: object
      additionalProperties: false
      required: [recentSince, recentShifts, earlierTotals]
      properties:
        recentSince:
          type: string
          format: date
          description: The first day of the month that it was 7 days ago.
        recentShifts:
          type: array
          description: Every shift since `recentSince`, newest first.
          items: { $ref: '#/components/schemas/Shift' }
        earlierTotals:
          type: array
          description: The shifts before `recentSince`, summed by role, earliest `firstDate` first.
          items:
            type: object
            additionalProperties: false
            required: [role, netMinutes, shiftCount, firstDate]
            properties:
              role: { type: string }
              netMinutes: { type: integer }
              shiftCount: { type: integer }
              firstDate: { type: string, format: date }
    NewCorrectionRequest:
      type: object
      additionalProperties: false
      required: [id, role, clockIn, clockOut, reason]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid, description: Omitted for a missed shift. }
        role: { type: string, maxLength: 100 }
        clockIn: { type: string, format: date-time }
        clockOut: { type: string, format: date-time }
        reason: { type: string, pattern: '\S', maxLength: 500 }
    CorrectionRequest:
      type: object
      additionalProperties: false
      required:
        [id, shiftId, role, clockIn, clockOut, reason, status, createdAt, decidedAt, decisionNote]
      properties:
        id: { type: string, format: uuid }
        shiftId: { type: string, format: uuid, nullable: true }
        role: { type: string }
        clockIn: { type: string, format: date-time }
        clockOut: { type: string, format: date-time }
        reason: { type: string }
        status: { type: string, enum: [pending, approved, declined] }
        createdAt: { type: string, format: date-time }
        decidedAt: { type: string, format: date-time, nullable: true }
        decisionNote: { type: string, nullable: true }
    AddressPrecision:
      type: string
      enum: [address, street, locality]
      description: What matched. The house number, only the street, or only the town or ZIP code.
    AddressSuggestion:
      type: object
      additionalProperties: false
      required: [address, streetLine, localityLine, precision]
      properties:
        address: { type: string, description: Both lines joined by a comma. }
        streetLine: { type: string }
        localityLine: { type: string }
        precision: { $ref: '#/components/schemas/AddressPrecision' }
    CheckedAddress:
      type: object
      additionalProperties: false
      required: [address, lat, lng, precision]
      properties:
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        precision: { $ref: '#/components/schemas/AddressPrecision' }
    PickupRequest:
      type: object
      additionalProperties: false
      required: [id, photos, description, address, preferredDate, contactPhone]
      properties:
        id: { type: string, format: uuid }
        photos:
          type: array
          description: The ids of uploaded photos.
          minItems: 1
          maxItems: 6
          uniqueItems: true
          items: { type: string, format: uuid }
        description: { type: string, pattern: '\S', maxLength: 1000 }
        address: { type: string, maxLength: 200 }
        preferredDate:
          type: string
          format: date
          description: From 2 to 365 days after today in Maine.
        contactPhone: { type: string, maxLength: 40 }
        donorName: { type: string, maxLength: 120 }
        email: { type: string, maxLength: 254, description: For updates and the receipt. }
        wantsCertificate: { type: boolean, description: Asks for a data destruction certificate. }
    Pickup:
      type: object
      additionalProperties: false
      required:
        [
          id,
          number,
          userId,
          status,
          photos,
          description,
          address,
          lat,
          lng,
          preferredDate,
          contactPhone,
          donorName,
          email,
          wantsCertificate,
          createdAt,
          scheduledDate,
          scheduleNote,
          completedDate,
          receiptId,
          declineReason,
        ]
      properties:
        id: { type: string, format: uuid }
        number: { type: string }
        userId: { type: string, format: uuid, nullable: true }
        status: { type: string, enum: [submitted, scheduled, completed, declined] }
        photos:
          type: array
          description: Photo ids, for `GET /photos/{id}`.
          items: { type: string, format: uuid }
        description: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        preferredDate: { type: string, format: date }
        contactPhone: { type: string }
        donorName: { type: string, nullable: true }
        email: { type: string, nullable: true }
        wantsCertificate: { type: boolean }
        createdAt: { type: string, format: date-time }
        scheduledDate: { type: string, format: date, nullable: true }
        scheduleNote: { type: string }
        completedDate: { type: string, format: date, nullable: true }
        receiptId: { type: string, format: uuid, nullable: true }
        declineReason: { type: string, nullable: true }
    NewsPost:
      type: object
      additionalProperties: false
      required: [id, title, summary, body, coverUrl, pageUrl, publishedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        summary: { type: string }
        body: { type: string, description: Markdown. }
        coverUrl: { type: string, nullable: true }
        pageUrl: { type: string, description: A public web page with the post. }
        publishedAt: { type: string, format: date-time }
    NewsPostPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/NewsPost' } }
        nextCursor: { type: string }
    Newsletter:
      type: object
      additionalProperties: false
      required: [id, year, title, issueDate, pdfUrl, sizeBytes, coverUrl]
      properties:
        id: { type: string, format: uuid }
        year: { type: integer }
        title: { type: string }
        issueDate: { type: string, format: date }
        pdfUrl: { type: string, description: Changes when staff replace the PDF. }
        sizeBytes: { type: integer, description: The size of the PDF. }
        coverUrl: { type: string, nullable: true }
    Video:
      type: object
      additionalProperties: false
      required: [id, videoId, title, description, thumbnail, publishedAt]
      properties:
        id: { type: string, format: uuid }
        videoId: { type: string, pattern: '^[\w-]{11}$', description: The YouTube video id. }
        title: { type: string }
        description: { type: string }
        thumbnail: { type: string, description: An image URL. }
        publishedAt: { type: string, format: date-time }
    VideoPage:
      type: object
      additionalProperties: false
      required: [items]
      properties:
        items: { type: array, items: { $ref: '#/components/schemas/Video' } }
        nextCursor: { type: string }
    Event:
      type: object
      additionalProperties: false
      required: [id, title, description, address, lat, lng, startsAt, endsAt, status]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        address: { type: string }
        lat: { $ref: '#/components/schemas/Latitude' }
        lng: { $ref: '#/components/schemas/Longitude' }
        startsAt: { type: string, format: date-time }
        endsAt: { type: string, format: date-time }
        status: { type: string, enum: [published, cancelled] }
    Notification:
      type: object
      additionalProperties: false
      required: [id, kind, title, body, path, createdAt, isRead]
      properties:
        id: { type: string, format: uuid }
        kind: { type: string, enum: [events, news, shifts, equipment, pickups] }
        title: { type: string }
        body: { type: string }
        path: { type: string, description: 'The deep link that a tap opens, without its scheme.' }
        createdAt: { type: string, format: date-time }
        isRead: { type: boolean }
    NotificationIds:
      type: array
      maxItems: 100
      items: { type: string, format: uuid }
    UnreadNotificationCount:
      type: object
      additionalProperties: false
      required: [unreadCount]
      properties:
        unreadCount: { type: integer }
    PushToken: { type: string, minLength: 16, maxLength: 200 }
    NotificationPrefs:
      type: object
      additionalProperties: false
      required: [events, news, shifts, equipment]
      properties:
        events: { type: boolean }
        news: { type: boolean }
        shifts: { type: boolean }
        equipment: { type: boolean }
    NotificationPrefsChanges:
      type: object
      additionalProperties: false
      minProperties: 1
      properties:
        events: { type: boolean }
        news: { type: boolean }
        shifts: { type: boolean }
        equipment: { type: boolean }
        pushToken: { $ref: '#/components/schemas/PushToken' }
    NewEquipmentRequest:
      type: object
      additionalProperties: false
      required: [id, org, itemType, qty, purpose]
      properties:
        id: { type: string, format: uuid }
        org: { type: string, pattern: '\S', maxLength: 120 }
        itemType: { type: string, pattern: '\S', maxLength: 60 }
        qty: { type: integer, minimum: 1, maximum: 500 }
        purpose: { type: string, pattern: '\S', maxLength: 1000 }
    EquipmentRequest:
      type: object
      additionalProperties: false
      required:
        [
          id,
          userId,
          org,
          itemType,
          qty,
          purpose,
          status,
          staffNote,
          createdAt,
          approvedAt,
          closedAt,
        ]
      properties:
        id: { type: string, format: uuid }
        userId: { type: string, format: uuid }
        org: { type: string }
        itemType: { type: string }
        qty: { type: integer }
        purpose: { type: string }
        status: { type: string, enum: [submitted, approved, fulfilled, cancelled, declined] }
        staffNote: { type: string, description: The note that came with the latest decision. }
        createdAt: { type: string, format: date-time }
        approvedAt: { type: string, format: date-time, nullable: true }
        closedAt:
          type: string
          format: date-time
          nullable: true
          description: When it was fulfilled, declined or cancelled.
    AssistantAnswer:
      type: object
      additionalProperties: false
      required: [answer, locationIds, topics, remainingQuestionCount]
      properties:
        answer: { type: string, description: Plain text. }
        locationIds: { type: array, items: { type: string, format: uuid } }
        topics:
          type: array
          description: Best first.
          minItems: 1
          items:
            type: string
            enum:
              - accepted_item
              - nearest_site
              - site_hours
              - data_security
              - tax_receipt
              - pickup
              - cost
              - volunteering
              - time_clock
              - equipment_request
              - events
              - about
              - out_of_scope
        remainingQuestionCount: { type: integer }
    HoursLetterPreview:
      type: object
      additionalProperties: false
      required: [shiftCount, netMinutes, roleTotals, excludedShifts]
      properties:
        shiftCount: { type: integer }
        netMinutes: { type: integer }
        roleTotals:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [role, shiftCount, netMinutes]
            properties:
              role: { type: string }
              shiftCount: { type: integer }
              netMinutes: { type: integer }
        excludedShifts:
          type: array
          items:
            type: object
            additionalProperties: false
            required: [id, clockIn, reason]
            properties:
              id: { type: string, format: uuid }
              clockIn: { type: string, format: date-time }
              reason: { type: string, enum: [open, unreviewed, correction_pending] }
    PickupCertificate:
      type: object
      additionalProperties: false
      required: [status]
      properties:
        status: { type: string, enum: [none, pending, issued] }
        number: { type: string }
        issueDate: { type: string, format: date }
        driveCount: { type: integer }
    VolunteerSummary:
      type: object
      additionalProperties: false
      required:
        [
          displayName,
          accountRole,
          accountStatus,
          badgeQrRows,
          openShift,
          week,
          month,
          allTimeNetMinutes,
          shiftRoles,
          clockInArea,
          autoCloseMinutes,
        ]
      properties:
        displayName: { type: string }
        accountRole: { type: string, enum: [volunteer, member, staff] }
        accountStatus: { type: string, enum: [active, closed] }
        badgeQrRows:
          type: array
          nullable: true
          description: >-
            The badge's QR code from top to bottom, with 1 for a dark module and no quiet zone. Null
            for a closed account.
          items: { type: string, pattern: '^[01]+$' }
        openShift:
          title: SummaryShift
          type: object
          nullable: true
          additionalProperties: false
          required: [id, role, clockIn]
          properties:
            id: { type: string, format: uuid }
            role: { type: string }
            clockIn: { type: string, format: date-time }
        week: { $ref: '#/components/schemas/SummaryPeriod' }
        month: { $ref: '#/components/schemas/SummaryPeriod' }
        allTimeNetMinutes: { type: integer }
        shiftRoles: { type: array, items: { type: string } }
        clockInArea:
          title: ClockInArea
          type: object
          nullable: true
          description: Null until staff set the warehouse's position.
          additionalProperties: false
          required: [lat, lng, radiusMeters]
          properties:
            lat: { $ref: '#/components/schemas/Latitude' }
            lng: { $ref: '#/components/schemas/Longitude' }
            radiusMeters: { type: number }
        autoCloseMinutes:
          { type: integer, description: The age at which an open shift auto-closes. }
    SummaryPeriod:
      type: object
      description: The current week or month. From `endsAt`, a client shows 0 until it fetches again.
      additionalProperties: false
      required: [netMinutes, endsAt]
      properties:
        netMinutes: { type: integer }
        endsAt: { type: string, format: date-time }
