openapi: 3.1.0
info:
  title: evfuel API
  version: 1.2.0
  description: >-
    The calls that the phone app makes. Times are ISO 8601, dates are Korean calendar days, and prices
    are in won. Errors are worded in English or Korean by Accept-Language. See api.md for limits and sockets.
servers:
  - url: http://127.0.0.1:3000
security:
  - session: []

paths:
  /health:
    get:
      summary: 200 once the server can plan, else 503
      security: []
      responses:
        '200':
          description: Ready
          content:
            application/json:
              schema:
                type: object
                required: [status, sample]
                properties:
                  status: { const: ok }
                  sample: { type: boolean }
                  warnings:
                    description: Present while imported data is held back, or no fuel price is fresh enough for a plan
                    type: array
                    items: { type: string }
        default: { $ref: '#/components/responses/Error' }

  /auth/session:
    get:
      summary: This session and its user, who may have become an account in a call whose reply was lost
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
    post:
      summary: Start a guest session with {}, or sign in to an account
      security: []
      requestBody:
        content:
          application/json:
            schema:
              oneOf:
                - { type: object, maxProperties: 0 }
                - allOf: [$ref: '#/components/schemas/Credentials']
                  type: object
                  properties:
                    guestToken:
                      type: string
                      description: The guest that this phone was. It is deleted with its favorites, and its reports go to the account
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      summary: Sign out. A guest's data is deleted
      responses:
        '204': { description: Signed out }
        default: { $ref: '#/components/responses/Error' }

  /auth/account:
    post:
      summary: Turn this guest into an account, keeping their data
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Credentials' }
      responses:
        '200': { $ref: '#/components/responses/Session' }
        default: { $ref: '#/components/responses/Error' }
    delete:
      summary: Delete the user with all their data, and end all their sessions
      responses:
        '204': { description: Deleted }
        default: { $ref: '#/components/responses/Error' }

  /stations/fuel:
    get:
      summary: Fuel stations near a point, nearest first
      parameters:
        - $ref: '#/components/parameters/lat'
        - $ref: '#/components/parameters/lng'
        - $ref: '#/components/parameters/radius'
        - {
            name: fuelType,
            in: query,
            description: The fuel whose cheapest stations a bounded reply must keep,
            schema: { $ref: '#/components/schemas/FuelType' },
          }
        - { name: self, in: query, schema: { type: boolean } }
        - { name: carWash, in: query, schema: { type: boolean } }
        - { name: store, in: query, schema: { type: boolean } }
        - {
            name: brands,
            in: query,
            explode: false,
            schema:
              { type: array, items: { $ref: '#/components/schemas/Brand' } },
          }
      responses:
        '200':
          description: At most 500 of `total` stations
          content:
            application/json:
              schema:
                type: object
                required: [asOf, total, stations]
                properties:
                  asOf: { $ref: '#/components/schemas/Time' }
                  total: { type: integer }
                  stations:
                    type: array
                    maxItems: 500
                    items:
                      type: object
                      allOf: [$ref: '#/components/schemas/FuelStation']
                      required: [distanceKm]
                      properties: { distanceKm: { type: number } }
        default: { $ref: '#/components/responses/Error' }

  /stations/fuel/unplaced:
    get:
      summary: The stations with no position in the districts near a point. It takes the filters of /stations/fuel
      parameters:
        - $ref: '#/components/parameters/lat'
        - $ref: '#/components/parameters/lng'
        - $ref: '#/components/parameters/radius'
        - {
            name: fuelType,
            in: query,
            required: true,
            schema: { $ref: '#/components/schemas/FuelType' },
          }
      responses:
        '200':
          description: The nearest district first, and in each the lowest price
          content:
            application/json:
              schema:
                type: object
                required: [asOf, districts]
                properties:
                  asOf: { $ref: '#/components/schemas/Time' }
                  districts:
                    type: array
                    items:
                      type: object
                      required: [district, stations]
                      properties:
                        district: { type: string }
                        stations:
                          {
                            type: array,
                            items: { $ref: '#/components/schemas/FuelStation' },
                          }
        default: { $ref: '#/components/responses/Error' }

  /stations/charge:
    get:
      summary: Charging stations near a point that have a matching public charger, nearest first
      parameters:
        - $ref: '#/components/parameters/lat'
        - $ref: '#/components/parameters/lng'
        - $ref: '#/components/parameters/radius'
        - {
            name: connectors,
            in: query,
            explode: false,
            schema: { $ref: '#/components/schemas/Connectors' },
          }
        - {
            name: speed,
            in: query,
            schema: { $ref: '#/components/schemas/Speed' },
          }
        - {
            name: operators,
            in: query,
            explode: false,
            schema: { type: array, items: { type: string } },
          }
        - {
            name: stationTypes,
            in: query,
            explode: false,
            schema:
              {
                type: array,
                items: { $ref: '#/components/schemas/StationType' },
              },
          }
        - { name: highway, in: query, schema: { type: boolean } }
        - { name: parkingFee, in: query, schema: { enum: [free, paid] } }
        - { name: availableOnly, in: query, schema: { type: boolean } }
        - { name: cardType, in: query, schema: { enum: [ministry, member] } }
        - {
            name: cardOperator,
            in: query,
            description: Required with a member card,
            schema: { type: string },
          }
      responses:
        '200':
          description: At most 500 of `total` stations
          content:
            application/json:
              schema:
                type: object
                required: [asOf, total, stations]
                properties:
                  asOf: { $ref: '#/components/schemas/Time' }
                  total: { type: integer }
                  stations:
                    type: array
                    maxItems: 500
                    items:
                      type: object
                      allOf: [$ref: '#/components/schemas/ChargeSite']
                      required:
                        [distanceKm, counts, statusAt, speeds, maxKw, wonPerKWh]
                      properties:
                        distanceKm: { type: number }
                        counts:
                          description: Of the matching chargers
                          type: object
                          required:
                            [total, available, charging, maintenance, unknown]
                          additionalProperties: { type: integer }
                        statusAt: { $ref: '#/components/schemas/Time' }
                        speeds:
                          {
                            type: array,
                            items: { $ref: '#/components/schemas/Speed' },
                          }
                        maxKw:
                          type: [number, 'null']
                          description: Of the strongest matching charger; null when unknown
                        wonPerKWh:
                          {
                            type: [number, 'null'],
                            description: Of the cheapest matching charger; null when unknown,
                          }
        default: { $ref: '#/components/responses/Error' }

  /stations:
    get:
      summary: Stations by id. An id that is not listed is left out
      parameters:
        - {
            name: ids,
            in: query,
            explode: false,
            schema: { type: array, maxItems: 200, items: { type: string } },
          }
      responses:
        '200':
          description: In the order asked
          content:
            application/json:
              schema:
                type: object
                required: [asOf, stations]
                properties:
                  asOf: { $ref: '#/components/schemas/Time' }
                  stations:
                    type: array
                    items:
                      type: object
                      oneOf:
                        - $ref: '#/components/schemas/FuelStation'
                        - $ref: '#/components/schemas/ChargeStation'
        default: { $ref: '#/components/responses/Error' }

  /stations/{id}:
    get:
      summary: One station, with a charging station's congestion and fees
      parameters: [$ref: '#/components/parameters/id']
      responses:
        '200':
          description: The station
          content:
            application/json:
              schema:
                type: object
                oneOf:
                  - $ref: '#/components/schemas/FuelStation'
                  - allOf: [$ref: '#/components/schemas/ChargeStation']
                    required: [hourlyBusy, avgDwellMin, fees]
                    properties:
                      hourlyBusy:
                        description: Percent in use for each hour in Korea; null where nothing was observed
                        type: [array, 'null']
                        minItems: 24
                        maxItems: 24
                        items:
                          { type: [integer, 'null'], minimum: 0, maximum: 100 }
                      avgDwellMin: { type: [integer, 'null'] }
                      fees:
                        {
                          description: The operator's rates in force today,
                          type: array,
                          items: { $ref: '#/components/schemas/FeeRate' },
                        }
        default: { $ref: '#/components/responses/Error' }

  /stations/{id}/chargers:
    get:
      summary: A station's chargers now
      parameters: [$ref: '#/components/parameters/id']
      responses:
        '200':
          description: Also the data of the socket topic `station:ID`
          content:
            application/json:
              schema:
                type: object
                required: [stationId, asOf, chargers]
                properties:
                  stationId: { type: string }
                  asOf: { $ref: '#/components/schemas/Time' }
                  chargers:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/Charger' },
                    }
        default: { $ref: '#/components/responses/Error' }

  /prices/{stationId}:
    get:
      summary: A fuel station's daily prices up to today
      parameters:
        - {
            name: stationId,
            in: path,
            required: true,
            schema: { type: string },
          }
        - {
            name: range,
            in: query,
            schema: { enum: [4w, 3m, 6m, 1y], default: 4w },
          }
      responses:
        '200':
          description: Oldest first. A day that nobody reported is absent
          content:
            application/json:
              schema:
                type: object
                required: [stationId, range, series]
                properties:
                  stationId: { type: string }
                  range: { enum: [4w, 3m, 6m, 1y] }
                  series:
                    type: object
                    propertyNames: { $ref: '#/components/schemas/FuelType' }
                    additionalProperties:
                      type: array
                      items:
                        type: object
                        required: [date, won]
                        properties:
                          {
                            date: { type: string, format: date },
                            won: { type: integer },
                          }
        default: { $ref: '#/components/responses/Error' }

  /fees:
    get:
      summary: Every charging rate that names no issuer, past and announced, the operators, and the issuers of cards
      responses:
        '200':
          description: The rates
          content:
            application/json:
              schema:
                type: object
                required: [rates, operators, cards]
                properties:
                  rates:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/FeeRate' },
                    }
                  operators: { $ref: '#/components/schemas/Companies' }
                  cards: { $ref: '#/components/schemas/Companies' }
        default: { $ref: '#/components/responses/Error' }

  /fees/roaming:
    get:
      summary: What one issuer's card pays at other operators
      parameters:
        - name: issuer
          in: query
          required: true
          description: An id of `cards`, which is also a member card's `operator`
          schema: { type: string }
      responses:
        '200':
          description: The issuer's id today, and its rates
          content:
            application/json:
              schema:
                type: object
                required: [issuer, rates]
                properties:
                  issuer: { type: string }
                  rates:
                    type: array
                    items: { $ref: '#/components/schemas/FeeRate' }
        default: { $ref: '#/components/responses/Error' }

  /places:
    get:
      summary: Destination search by name or address. With a position, nearer namesakes come first
      parameters:
        - $ref: '#/components/parameters/q'
        - { name: lat, in: query, schema: { type: number } }
        - { name: lng, in: query, schema: { type: number } }
      responses:
        '200':
          description: The best first
          content:
            application/json:
              schema:
                type: object
                required: [places]
                properties:
                  places:
                    type: array
                    items:
                      type: object
                      allOf: [$ref: '#/components/schemas/NamedPoint']
                      required: [kind, match]
                      properties:
                        kind: { type: string }
                        region: { type: string }
                        match:
                          description: Whole matches come first, and the rest are guesses. `partial` fits only part of the text or of the name, and `corrected` changes a letter
                          enum: [whole, partial, corrected]
                        distanceKm:
                          {
                            type: number,
                            description: In a straight line from lat and lng,
                          }
                        accuracy:
                          description: For an address, or a station placed by one
                          enum: [exact, estimated, road, area]
        default: { $ref: '#/components/responses/Error' }

  /models:
    get:
      summary: Search the car models of every list, with their figures
      parameters:
        - $ref: '#/components/parameters/q'
        - name: powertrain
          in: query
          description: Among equal matches, these come first
          schema: { enum: [ICE, HEV, PHEV, EV] }
        - name: subsidised
          in: query
          description: Every match of the subsidy list alone, without figures
          schema: { type: boolean }
      responses:
        '200':
          description: The best first
          content:
            application/json:
              schema:
                type: object
                required: [models]
                properties:
                  models:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/Model' },
                    }
        default: { $ref: '#/components/responses/Error' }

  /models/charging:
    get:
      summary: How an EV charges at best. Give modelCode or modelName
      parameters:
        - { name: modelCode, in: query, schema: { type: string } }
        - { name: modelName, in: query, schema: { type: string } }
        - { name: batteryKWh, in: query, schema: { type: number } }
        - { name: year, in: query, schema: { type: integer } }
      responses:
        '200':
          description: Both are empty for an unknown family
          content:
            application/json:
              schema:
                type: object
                required: [figures, sources]
                properties:
                  figures:
                    type: object
                    properties:
                      maxDcKw: { type: number }
                      fastChargeMin: { type: number }
                  sources: { $ref: '#/components/schemas/ChargingSources' }
        default: { $ref: '#/components/responses/Error' }

  /subsidies:
    get:
      summary: Each region's intake status, the subsidised models, and one model's amounts
      parameters:
        - {
            name: modelCode,
            in: query,
            description: Adds `amounts`,
            schema: { type: string },
          }
        - {
            name: regionCode,
            in: query,
            description: Narrows `amounts`,
            schema: { type: string },
          }
      responses:
        '200':
          description: A status that nobody has published is null
          content:
            application/json:
              schema:
                type: object
                required: [regions, models]
                properties:
                  regions:
                    type: array
                    items:
                      type: object
                      required:
                        [
                          regionCode,
                          regionName,
                          province,
                          status,
                          remaining,
                          updatedAt,
                        ]
                      properties:
                        regionCode: { type: string }
                        regionName: { type: string }
                        province: { type: string }
                        status: { enum: [open, closed, reallocated, null] }
                        remaining: { type: [integer, 'null'] }
                        updatedAt: { type: [string, 'null'], format: date-time }
                  models:
                    {
                      type: array,
                      items: { $ref: '#/components/schemas/Model' },
                    }
                  amounts:
                    type: array
                    items:
                      type: object
                      required: [regionCode, nationalWon, localWon, totalWon]
                      properties:
                        regionCode: { type: string }
                        nationalWon: { type: integer }
                        localWon: { type: integer }
                        totalWon: { type: integer }
        default: { $ref: '#/components/responses/Error' }

  /recalls:
    get:
      summary: A model's recalls, those that may apply first and the doubtful last among them, then newest first. Give modelCode or modelName
      parameters:
        - { name: modelCode, in: query, schema: { type: string } }
        - { name: modelName, in: query, schema: { type: string } }
        - { name: year, in: query, schema: { type: integer } }
        - {
            name: powertrain,
            in: query,
            schema: { enum: [ICE, HEV, PHEV, EV] },
          }
        - {
            name: fuelType,
            in: query,
            schema: { $ref: '#/components/schemas/FuelType' },
          }
      responses:
        '200':
          description: '`matched: false` means that no listed name is this model, not that it has no recalls'
          content:
            application/json:
              schema:
                type: object
                required: [matched, matchedNames, recalls]
                properties:
                  matched: { type: boolean }
                  matchedNames: { type: array, items: { type: string } }
                  recalls:
                    type: array
                    items:
                      type: object
                      required:
                        [
                          id,
                          maker,
                          title,
                          defect,
                          publishedAt,
                          periods,
                          mayApply,
                          formerIds,
                        ]
                      properties:
                        id: { type: string }
                        formerIds:
                          {
                            type: array,
                            items: { type: string },
                            description: Ids of its other spellings,
                          }
                        mayApply:
                          {
                            type: boolean,
                            description: False if it is only for other years or drives,
                          }
                        maker: { type: string }
                        title: { type: string }
                        defect: { type: string }
                        publishedAt: { type: string, format: date }
                        periods:
                          type: array
                          items:
                            type: object
                            required: [modelName, productionFrom, productionTo]
                            properties:
                              modelName: { type: string }
                              productionFrom:
                                { type: [string, 'null'], format: date }
                              productionTo:
                                { type: [string, 'null'], format: date }
        default: { $ref: '#/components/responses/Error' }

  /recalls/missed:
    post:
      summary: Repeat to this session the recall alerts that an ended guest session did not read
      description: Only those of cars that this session subscribes to, and each once. They keep their `createdAt`
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [guestId, after]
              properties:
                guestId: { type: string, format: uuid }
                after: { type: string, description: The guest's last cursor }
      responses:
        '204': { description: Read them from /alerts }
        default: { $ref: '#/components/responses/Error' }

  /inbox:
    get:
      summary: What has not expired. Past the newest 100, only coupons and items with an end date
      responses:
        '200':
          description: Newest first
          content:
            application/json:
              schema:
                type: object
                required: [items]
                properties:
                  items:
                    type: array
                    items:
                      type: object
                      required:
                        [
                          id,
                          kind,
                          title,
                          body,
                          barcode,
                          popup,
                          receivedAt,
                          expiresAt,
                        ]
                      properties:
                        id: { type: string }
                        kind: { enum: [notice, event, coupon] }
                        title: { type: string }
                        body: { type: string }
                        barcode: { type: [string, 'null'] }
                        popup: { type: boolean }
                        receivedAt: { $ref: '#/components/schemas/Time' }
                        expiresAt: { type: [string, 'null'], format: date-time }
        default: { $ref: '#/components/responses/Error' }

  /reports:
    post:
      summary: Report a wrong status or price
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [stationId, type]
              properties:
                id:
                  {
                    type: string,
                    maxLength: 64,
                    description: A report sent again with the same id is kept once,
                  }
                stationId: { type: string }
                type: { enum: [wrongStatus, wrongPrice, closed, other] }
                text: { type: string, maxLength: 500 }
                appVersion: { type: string, maxLength: 40 }
                createdAt: { $ref: '#/components/schemas/Time' }
      responses:
        '201':
          description: Stored
          content:
            application/json:
              schema:
                type: object
                required: [id]
                properties: { id: { type: string } }
        default: { $ref: '#/components/responses/Error' }

  /favorites:
    get:
      summary: The user's favorites
      responses:
        '200': { $ref: '#/components/responses/Favorites' }
        default: { $ref: '#/components/responses/Error' }
    put:
      summary: Remove some favorites, then add or replace others by station. The rest stay
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [favorites]
              properties:
                favorites:
                  {
                    type: array,
                    maxItems: 200,
                    items: { $ref: '#/components/schemas/Favorite' },
                  }
                removed:
                  {
                    type: array,
                    maxItems: 200,
                    items: { type: string },
                    description: Station ids,
                  }
                editId:
                  {
                    type: string,
                    maxLength: 64,
                    description: An edit sent again with the same id is applied once,
                  }
      responses:
        '200': { $ref: '#/components/responses/Favorites' }
        default: { $ref: '#/components/responses/Error' }
    patch:
      summary: Add `defaults` as a favorite, or fill the blanks of the present one from it, then set the fields in `changes`
      requestBody:
        required: true
        content:
          application/json:
            schema:
              type: object
              required: [defaults]
              properties:
                defaults: { $ref: '#/components/schemas/Favorite' }
                changes:
                  type: object
                  description: Any of a favorite's nickname, fuelType, targetPrice and notifyFreeSlot. Null clears one
                onlyIfPresent:
                  type: boolean
                  description: Do nothing if the station is not a favorite, so that an edit brings back none that was removed
                editId: { type: string, maxLength: 64 }
      responses:
        '200': { $ref: '#/components/responses/Favorites' }
        default: { $ref: '#/components/responses/Error' }

  /subscriptions:
    put:
      summary: Replace the subsidy regions, cars and connectors of this session. A user is alerted for those of all their sessions
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/Subscriptions' }
      responses:
        '200':
          description: As stored
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Subscriptions' }
        default: { $ref: '#/components/responses/Error' }

  /alerts:
    get:
      summary: The user's alerts after a cursor, oldest first
      parameters:
        - {
            name: after,
            in: query,
            description: "The last reply's cursor, or 0 for all. Without it, the reply has only the cursor to start from",
            schema: { type: string },
          }
      responses:
        '200':
          description: At most 100. With `more`, ask again at once
          content:
            application/json:
              schema:
                type: object
                required: [cursor, more, alerts]
                properties:
                  cursor: { type: string }
                  more: { type: boolean }
                  alerts:
                    {
                      type: array,
                      maxItems: 100,
                      items: { $ref: '#/components/schemas/Alert' },
                    }
        default: { $ref: '#/components/responses/Error' }

  /alerts/outdated:
    get:
      summary: Which of these alerts no longer hold
      parameters:
        - {
            name: ids,
            in: query,
            required: true,
            description: 'Up to 200, with commas',
            schema: { type: string },
          }
      responses:
        '200':
          description: An id that is not the user's, or is no longer kept, is left out
          content:
            application/json:
              schema:
                type: object
                required: [ids]
                properties: { ids: { type: array, items: { type: string } } }
        default: { $ref: '#/components/responses/Error' }

  /routes/plan:
    post:
      summary: Where to stop on a recommended and a highway-first route
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: '#/components/schemas/PlanRequest' }
      responses:
        '200':
          description: With no eligible stop, `options` is empty and `reason`, `message` and `nearest` are set
          content:
            application/json:
              schema: { $ref: '#/components/schemas/Plan' }
        default: { $ref: '#/components/responses/Error' }

  /map/backdrop:
    get:
      summary: Roads and place names in a box, for a map with no tile server
      parameters:
        - { name: west, in: query, required: true, schema: { type: number } }
        - { name: south, in: query, required: true, schema: { type: number } }
        - { name: east, in: query, required: true, schema: { type: number } }
        - { name: north, in: query, required: true, schema: { type: number } }
      responses:
        '200':
          description: Bounded, the most important first
          content:
            application/json:
              schema:
                type: object
                required: [roads, places]
                properties:
                  roads:
                    {
                      description: A GeoJSON FeatureCollection of lines with a `class`,
                      type: object,
                      required: [type, features],
                      additionalProperties: true,
                    }
                  places:
                    type: array
                    items:
                      type: object
                      allOf: [$ref: '#/components/schemas/NamedPoint']
                      required: [kind]
                      properties:
                        {
                          kind: { type: string },
                          region: { type: [string, 'null'] },
                        }
        default: { $ref: '#/components/responses/Error' }

components:
  securitySchemes:
    session: { type: http, scheme: bearer }

  parameters:
    id: { name: id, in: path, required: true, schema: { type: string } }
    q: { name: q, in: query, schema: { type: string } }
    lat:
      {
        name: lat,
        in: query,
        required: true,
        schema: { type: number, minimum: -90, maximum: 90 },
      }
    lng:
      {
        name: lng,
        in: query,
        required: true,
        schema: { type: number, minimum: -180, maximum: 180 },
      }
    radius:
      {
        name: radius,
        in: query,
        description: In km,
        schema: { type: number, minimum: 1, maximum: 20, default: 5 },
      }

  responses:
    Error:
      description: A refusal or a failure
      content:
        application/json:
          schema:
            type: object
            required: [error]
            properties:
              error:
                type: object
                required: [code, message]
                properties:
                  code: { type: string }
                  message: { type: string }
                  field: { type: string }
                  why:
                    enum: [userDeleted]
                    description: With signInRequired, when signing in again cannot help
    Session:
      description: A session
      content:
        application/json:
          schema:
            type: object
            required: [token, user, sample]
            properties:
              token: { type: string }
              user:
                type: object
                required: [id, email]
                properties:
                  id: { type: string, format: uuid }
                  email: { type: [string, 'null'] }
              sample:
                {
                  type: boolean,
                  description: Whether this server holds the sample world,
                }
    Favorites:
      description: All the user's favorites, oldest first
      content:
        application/json:
          schema:
            type: object
            required: [favorites]
            properties:
              favorites:
                {
                  type: array,
                  items: { $ref: '#/components/schemas/Favorite' },
                }

  schemas:
    Time: { type: string, format: date-time }
    FuelType: { enum: [gasoline, premium, diesel, lpg] }
    Brand: { enum: [sk, gs, hyundai, soil, thrifty, nh, e1, other] }
    Speed: { enum: [fast, slow] }
    StationKind: { enum: [fuel, charge] }
    StationType:
      {
        enum:
          [
            public,
            parking,
            restStop,
            tourism,
            commercial,
            garage,
            residential,
            neighbourhood,
            education,
            other,
          ],
      }
    Connectors:
      { type: array, items: { enum: [dcCombo, chademo, acSlow, nacs] } }

    NamedPoint:
      type: object
      required: [name, lat, lng]
      properties:
        { name: { type: string }, lat: { type: number }, lng: { type: number } }

    Credentials:
      type: object
      required: [email, password]
      properties:
        email: { type: string, format: email, maxLength: 254 }
        password: { type: string, minLength: 8, maxLength: 128 }

    Prices:
      description: Won per litre. A fuel that is not sold is absent
      type: object
      propertyNames: { $ref: '#/components/schemas/FuelType' }
      additionalProperties: { type: integer, minimum: 1 }

    FuelStation:
      type: object
      required:
        [
          id,
          kind,
          name,
          brand,
          brandName,
          address,
          lat,
          lng,
          prices,
          prevPrices,
          isSelf,
          hasCarWash,
          hasStore,
          isHighway,
          qualityCertified,
          sanctionListed,
          approximate,
          updatedAt,
        ]
      properties:
        id: { type: string }
        kind: { const: fuel }
        name: { type: string }
        brand: { $ref: '#/components/schemas/Brand' }
        brandName: { type: string }
        address: { type: string }
        lat:
          {
            type: [number, 'null'],
            description: 'Null for a station with no position',
          }
        lng: { type: [number, 'null'] }
        prices: { $ref: '#/components/schemas/Prices' }
        prevPrices: { $ref: '#/components/schemas/Prices' }
        isSelf: { type: [boolean, 'null'], description: Null is unknown }
        hasCarWash: { type: [boolean, 'null'] }
        hasStore: { type: [boolean, 'null'] }
        isHighway: { type: boolean }
        qualityCertified: { type: boolean }
        sanctionListed: { type: boolean }
        approximate: { type: boolean, description: The position is an estimate }
        updatedAt: { $ref: '#/components/schemas/Time' }

    ChargeSite:
      type: object
      allOf: [$ref: '#/components/schemas/NamedPoint']
      required:
        [
          id,
          kind,
          address,
          operator,
          operatorName,
          stationType,
          isHighway,
          parkingFee,
          hoursText,
        ]
      properties:
        id: { type: string }
        kind: { const: charge }
        address: { type: string }
        operator: { type: string }
        operatorName: { type: string }
        stationType: { $ref: '#/components/schemas/StationType' }
        isHighway: { type: boolean }
        parkingFee: { enum: [free, paid, unknown] }
        hoursText: { type: string }

    ChargeStation:
      type: object
      allOf: [$ref: '#/components/schemas/ChargeSite']
      required: [chargers]
      properties:
        chargers:
          { type: array, items: { $ref: '#/components/schemas/Charger' } }

    Charger:
      type: object
      required: [id, speed, kw, connectors, status, statusAt, restricted]
      properties:
        id: { type: string }
        speed: { $ref: '#/components/schemas/Speed' }
        kw: { type: [number, 'null'] }
        connectors: { $ref: '#/components/schemas/Connectors' }
        status:
          {
            enum: [available, charging, maintenance, unknown],
            description: Unknown once statusAt is over 30 minutes old,
          }
        statusAt: { $ref: '#/components/schemas/Time' }
        restricted: { type: boolean }

    FeeRate:
      description: speed, minKw and maxKw (exclusive) each narrow the rate when they are not null
      type: object
      required: [operator, speed, minKw, maxKw, cardType, wonPerKWh, validFrom]
      properties:
        operator: { type: string }
        speed: { enum: [fast, slow, null] }
        minKw: { type: [number, 'null'] }
        maxKw: { type: [number, 'null'] }
        cardType: { enum: [ministry, member, roaming] }
        issuer:
          { type: string, description: A roaming rate is for this card alone }
        issuerName: { type: string }
        wonPerKWh: { type: number }
        validFrom:
          type: [string, 'null']
          format: date
          description: Null for the roaming workbook, which any dated rate outranks

    Companies:
      type: array
      items:
        type: object
        required: [id, name]
        properties: { id: { type: string }, name: { type: string } }

    Model:
      type: object
      required: [modelCode, modelName, maker]
      properties:
        modelCode: { type: string }
        modelName: { type: string }
        maker: { type: string }
        year: { type: integer, description: When it was certified }
        figures:
          description: Those fields of a vehicle that the lists or the name give
          type: object
          properties:
            powertrain: { enum: [ICE, HEV, PHEV, EV] }
            fuelType: { enum: [gasoline, diesel, lpg] }
            kmPerL: { type: number }
            batteryKWh: { type: number }
            kmPerKWh: { type: number }
            maxDcKw: { type: number }
            fastChargeMin: { type: number }
            coldRangePct: { type: integer }
            connectors: { $ref: '#/components/schemas/Connectors' }
            isLightCar: { type: boolean }
        sources: { $ref: '#/components/schemas/ChargingSources' }

    ChargingSources:
      description: Where each charging figure is from. Every other figure is official
      type: object
      properties:
        maxDcKw: { enum: [official, published, typical] }
        fastChargeMin: { enum: [official, published, typical] }

    Favorite:
      type: object
      required: [kind, stationId]
      properties:
        id: { type: string, maxLength: 64 }
        kind: { $ref: '#/components/schemas/StationKind' }
        stationId: { type: string, maxLength: 64 }
        nickname: { type: [string, 'null'], maxLength: 30 }
        fuelType:
          {
            enum: [gasoline, premium, diesel, lpg, null],
            description: The fuel that alerts; by default the first that the station sells,
          }
        targetPrice: { type: [integer, 'null'], minimum: 100, maximum: 9999 }
        notifyFreeSlot: { type: boolean }

    Subscriptions:
      type: object
      required: [subsidyRegions, models]
      properties:
        subsidyRegions: { type: array, maxItems: 200, items: { type: string } }
        models:
          type: array
          maxItems: 100
          items:
            type: object
            required: [modelName]
            properties:
              modelCode: { type: string }
              modelName: { type: string }
              year: { type: integer }
              powertrain: { enum: [ICE, HEV, PHEV, EV] }
              fuelType: { $ref: '#/components/schemas/FuelType' }
        connectors:
          description: Those that this session's free-slot alerts count. With none, every charger counts
          $ref: '#/components/schemas/Connectors'

    Alert:
      type: object
      required: [id, type, targetId, data, createdAt, stillTrue]
      properties:
        id: { type: string }
        type:
          { enum: [priceChange, targetPrice, freeSlot, subsidy, recall, inbox] }
        targetId:
          {
            type: string,
            description: 'The station, region, recall or inbox item',
          }
        createdAt: { $ref: '#/components/schemas/Time' }
        stillTrue:
          {
            type: boolean,
            description: 'False when it no longer holds, or a later alert replaces it',
          }
        current:
          type: object
          description: While it is still true, those fields of `data` that can move, as they are now
          additionalProperties: true
        data:
          type: object
          oneOf:
            - title: priceChange and targetPrice
              required:
                [stationName, fuelType, fromWon, toWon, targetWon, underTarget]
              properties:
                stationName: { type: string }
                fuelType: { $ref: '#/components/schemas/FuelType' }
                fromWon: { type: [integer, 'null'] }
                toWon: { type: integer }
                targetWon: { type: [integer, 'null'] }
                underTarget:
                  {
                    type: boolean,
                    description: A further drop below a target that has already alerted,
                  }
            - title: freeSlot
              required: [stationName, available]
              properties:
                {
                  stationName: { type: string },
                  available: { type: integer },
                  connectors: { $ref: '#/components/schemas/Connectors' },
                }
            - title: subsidy
              required: [regionName, status, remaining]
              properties:
                {
                  regionName: { type: string },
                  status: { enum: [open, reallocated] },
                  remaining: { type: [integer, 'null'] },
                }
            - title: recall
              required: [modelName, modelCode, title]
              properties:
                {
                  modelName: { type: string },
                  modelCode: { type: [string, 'null'] },
                  year: { type: [integer, 'null'] },
                  powertrain: { enum: [ICE, HEV, PHEV, EV, null] },
                  fuelType: { enum: [gasoline, premium, diesel, lpg, null] },
                  title: { type: string },
                }
            - title: inbox
              required: [kind, title]
              properties:
                {
                  kind: { enum: [notice, event, coupon] },
                  title: { type: string },
                }

    OptionKind: { enum: [recommended, highway] }
    Percent: { type: number, minimum: 0, maximum: 100 }
    Figure: { type: number, minimum: 0 }
    Won: { type: [number, 'null'], description: Null when the price is unknown }
    Reason:
      {
        enum:
          [
            range,
            connector,
            allBusy,
            stale,
            closed,
            filters,
            noStations,
            full,
            maxAddedMin,
            noRoad,
            originOffRoad,
            destinationOffRoad,
            viaOffRoad,
          ],
      }

    Destination:
      type: object
      required: [lat, lng]
      properties:
        { name: { type: string }, lat: { type: number }, lng: { type: number } }

    PlanRequest:
      type: object
      required: [origin, destination, levelPct, vehicle]
      properties:
        origin:
          type: object
          required: [lat, lng]
          properties:
            {
              lat: { type: number },
              lng: { type: number },
              heading: { type: number, minimum: 0, maximum: 360 },
            }
        destination: { $ref: '#/components/schemas/Destination' }
        via:
          description: Visited in order. A return trip has the destination as its last via, and the start as its destination
          type: array
          maxItems: 5
          items: { $ref: '#/components/schemas/Via' }
        avoidTolls:
          description: Makes Recommended toll-free, or as nearly so as the roads allow
          type: boolean
        cruiseKmh:
          description: The usual speed on the expressway. It sets driving times, and a battery's use
          type: number
          minimum: 80
          maximum: 130
          default: 105
        levelPct: { $ref: '#/components/schemas/Percent' }
        targetPct:
          {
            $ref: '#/components/schemas/Percent',
            description: 'Above levelPct. Left out, the plan buys only what the trip needs',
          }
        battery:
          description: A plug-in hybrid's own pair for its battery. One of its two stores may be full
          type: object
          required: [levelPct]
          properties:
            levelPct: { $ref: '#/components/schemas/Percent' }
            targetPct: { $ref: '#/components/schemas/Percent' }
        vehicle:
          description: The fuel fields are required unless it is an EV; the battery's and connectors for an EV or PHEV
          type: object
          required: [powertrain]
          properties:
            id: { type: string }
            powertrain: { enum: [ICE, HEV, PHEV, EV] }
            fuelType: { $ref: '#/components/schemas/FuelType' }
            tankL: { type: number, minimum: 20, maximum: 150 }
            kmPerL: { type: number, minimum: 3, maximum: 40 }
            batteryKWh: { type: number, minimum: 10, maximum: 200 }
            kmPerKWh: { type: number, minimum: 2, maximum: 10 }
            connectors: { $ref: '#/components/schemas/Connectors' }
            maxDcKw: { type: number, minimum: 10, maximum: 500 }
            fastChargeMin:
              type: number
              minimum: 5
              maximum: 180
              description: Minutes from 10 to 80% on a charger that does not hold the car back
            maxAcKw: { type: number, minimum: 1, maximum: 44 }
            isLightCar:
              { type: boolean, description: A 경차 pays half the toll }
        prefer: { $ref: '#/components/schemas/Preference' }
        reservePct: { type: number, minimum: 0, maximum: 50, default: 10 }
        arrivePct:
          {
            $ref: '#/components/schemas/Percent',
            description: 'The level to arrive with, if above the reserve',
          }
        rangePct:
          {
            type: number,
            minimum: 50,
            maximum: 120,
            description: 'The share of the entered economy that this trip gets. By default 100, and for a battery 80 from December to February and 90 in November and March',
          }
        homeWonPerKWh: { type: number, minimum: 0, maximum: 1000 }
        departAt:
          {
            $ref: '#/components/schemas/Time',
            description: 'From 2020 to 2099. It sets the tariff, tolls, opening hours and season',
          }
        card:
          type: object
          required: [type]
          properties:
            { type: { enum: [ministry, member] }, operator: { type: string } }
        filters:
          type: object
          properties:
            self: { type: boolean }
            carWash: { type: boolean }
            store: { type: boolean }
            brands:
              { type: array, items: { $ref: '#/components/schemas/Brand' } }
            connectors: { $ref: '#/components/schemas/Connectors' }
            speed: { $ref: '#/components/schemas/Speed' }
            operators: { type: array, items: { type: string } }
            stationTypes:
              {
                type: array,
                items: { $ref: '#/components/schemas/StationType' },
              }
            highway: { type: boolean }
            parkingFee: { enum: [free, paid] }
            minKw: { type: number, minimum: 1, maximum: 1000 }
        maxAddedMin: { type: number, minimum: 0, maximum: 600 }
        pick:
          description: Makes an eligible station that option's stop
          type: object
          properties:
            { recommended: { type: string }, highway: { type: string } }
        avoidStationIds: { type: array, maxItems: 20, items: { type: string } }

    Via:
      type: object
      required: [lat, lng]
      properties:
        name: { type: string }
        lat: { type: number }
        lng: { type: number }
        stayMin:
          description: Moves the clock, and is no part of tripMin
          type: number
          minimum: 0
          maximum: 10080
        leavePct:
          $ref: '#/components/schemas/Percent'
          description: The driver can charge or fill to this level here, which is in no cost. For a plug-in hybrid it is the battery's

    Preference:
      description: A minute is worth 20, 170 or 2,000 won
      enum: [cheapest, balanced, quickest]
      default: balanced

    Plan:
      type: object
      required:
        [
          id,
          vehicleId,
          destination,
          levelPct,
          targetPct,
          departAt,
          prefer,
          reservePct,
          rangePct,
          cruiseKmh,
          avoidTolls,
          suggested,
          sample,
          sameOptions,
          notes,
          options,
          omitted,
        ]
      properties:
        id: { type: string }
        vehicleId: { type: [string, 'null'] }
        destination: { $ref: '#/components/schemas/Destination' }
        levelPct: { $ref: '#/components/schemas/Percent' }
        targetPct: { type: [number, 'null'] }
        departAt: { $ref: '#/components/schemas/Time' }
        prefer: { $ref: '#/components/schemas/Preference' }
        reservePct: { $ref: '#/components/schemas/Percent' }
        rangePct:
          { type: number, description: "The battery's, for a car that has one" }
        cruiseKmh: { type: number }
        avoidTolls: { type: boolean }
        unreachableVia:
          description: With the reason viaOffRoad or noRoad, the via point that no road reaches. Its index counts from 0
          type: object
          required: [index, name]
          properties:
            index: { type: integer }
            name: { type: [string, 'null'] }
        homeWonPerKm: { type: number }
        suggested:
          {
            enum: [recommended, highway, null],
            description: 'The option with the lower total, time and tolls included, unless only the other keeps the reserve. With avoidTolls it is recommended',
          }
        sample: { type: boolean }
        sameOptions: { type: boolean }
        notes:
          type: array
          items:
            type: object
            required: [code, message]
            properties: { code: { type: string }, message: { type: string } }
            additionalProperties:
              { description: The figures that the note is about }
        options:
          {
            type: array,
            maxItems: 2,
            items: { $ref: '#/components/schemas/Option' },
          }
        omitted:
          type: array
          items:
            type: object
            required: [kind, reason]
            properties:
              kind: { $ref: '#/components/schemas/OptionKind' }
              reason: { $ref: '#/components/schemas/Reason' }
        reason: { $ref: '#/components/schemas/Reason' }
        message: { type: string }
        nearest:
          type: array
          items:
            type: object
            allOf: [$ref: '#/components/schemas/Stop']
            required:
              [id, kind, straightKm, roadKm, inReach, state, unitPriceWon]
            properties:
              roadKm:
                {
                  type: [number, 'null'],
                  description: Null when the start is off the roads,
                }
              inReach:
                {
                  type: [boolean, 'null'],
                  description: Within 90% of the range by road,
                }
              state: { enum: [usable, allBusy, stale, closed] }
              id: { type: string }
              kind: { $ref: '#/components/schemas/StationKind' }
              straightKm: { $ref: '#/components/schemas/Figure' }
              unitPriceWon: { $ref: '#/components/schemas/Won' }
              available: { type: integer }
              need: { $ref: '#/components/schemas/Need' }

    Stop:
      type: object
      allOf: [$ref: '#/components/schemas/NamedPoint']
      properties:
        approximate:
          {
            type: boolean,
            description: The position is estimated from the address,
          }
        address: { type: string }
        brand: { $ref: '#/components/schemas/Brand' }
        operator: { type: string }
        operatorName: { type: string }
        isHighway: { type: boolean }
        hoursText: { type: string }

    Need:
      description: What a charger must match to count for this stop
      type: object
      required: [connectors]
      properties:
        minKw: { type: number }
        connectors: { $ref: '#/components/schemas/Connectors' }
        speed: { enum: [fast, slow, null] }

    Visit:
      type: object
      required:
        [
          stopStationId,
          stopKind,
          stop,
          section,
          unitPriceWon,
          costWon,
          amount,
          buyAmount,
          buyWon,
          extraTollWon,
          staysOnHighway,
          arriveAt,
          waitMin,
          detourKm,
          addedMin,
          arriveLevelPct,
          leaveLevelPct,
          hoursUnknown,
        ]
      properties:
        stopStationId: { type: string }
        stopKind: { $ref: '#/components/schemas/StationKind' }
        stop: { $ref: '#/components/schemas/Stop' }
        section:
          { type: integer, description: How many via points come before it }
        unitPriceWon: { $ref: '#/components/schemas/Won' }
        costWon:
          {
            $ref: '#/components/schemas/Won',
            description: The purchase and the energy that the detour uses,
          }
        amount:
          {
            $ref: '#/components/schemas/Figure',
            description: 'Litres or kWh. At a first stop with a target it is the target less the level, and otherwise buyAmount',
          }
        buyAmount:
          {
            $ref: '#/components/schemas/Figure',
            description: 'What is bought. The levels follow it',
          }
        buyWon:
          {
            $ref: '#/components/schemas/Won',
            description: 'What is paid at the station',
          }
        extraTollWon:
          {
            $ref: '#/components/schemas/Figure',
            description: 'What leaving a tolled road for this stop and entering it again adds',
          }
        staysOnHighway: { type: boolean }
        arriveAt: { $ref: '#/components/schemas/Time' }
        waitMin:
          {
            $ref: '#/components/schemas/Figure',
            description: 'The expected wait for a charger',
          }
        detourKm: { $ref: '#/components/schemas/Figure' }
        addedMin:
          {
            $ref: '#/components/schemas/Figure',
            description: Driving time alone,
          }
        arriveLevelPct: { $ref: '#/components/schemas/Percent' }
        leaveLevelPct: { $ref: '#/components/schemas/Percent' }
        hoursUnknown: { type: boolean }
        chargeMin:
          { $ref: '#/components/schemas/Figure', description: An estimate }
        chargerKw: { type: [number, 'null'] }
        chargerSpeed: { $ref: '#/components/schemas/Speed' }
        freeChargers:
          {
            type: integer,
            description: 'Now, among the working chargers of its speed. A further stop may have none',
          }
        workingChargers: { type: integer }
        need: { $ref: '#/components/schemas/Need' }

    Backup:
      description: Another site that the car can reach on the level that it arrives with. Null for fuel, or if there is none
      type: [object, 'null']
      required: [stopStationId, stop, km, workingChargers]
      properties:
        stopStationId: { type: string }
        stop: { $ref: '#/components/schemas/Stop' }
        km: { $ref: '#/components/schemas/Figure' }
        workingChargers: { type: integer }

    Totals:
      type: object
      required:
        [
          stopCount,
          canFinish,
          keepsReserve,
          tripWon,
          tollWon,
          tripMin,
          comparedWon,
        ]
      properties:
        stopCount: { type: integer }
        canFinish: { type: boolean }
        keepsReserve: { type: boolean }
        tripWon:
          {
            $ref: '#/components/schemas/Won',
            description: 'All purchases and tolls. Null if a price is unknown or the trip cannot be finished',
          }
        tollWon:
          { $ref: '#/components/schemas/Figure', description: 'An estimate' }
        tripMin:
          {
            $ref: '#/components/schemas/Figure',
            description: 'Driving, charging, waiting and 5 minutes a stop, but no stay',
          }
        comparedWon:
          {
            type: [number, 'null'],
            description: 'tripWon plus the energy that it lacks, at a typical price, to end as full as any trip of this plan',
          }

    Choice:
      description: A first stop, and the totals of the trip from it
      type: object
      allOf:
        [
          $ref: '#/components/schemas/Visit',
          $ref: '#/components/schemas/Totals',
        ]
      required: [purchaseWon, detourWon, toStopKm, toStopMin, tags]
      properties:
        purchaseWon: { $ref: '#/components/schemas/Won' }
        detourWon: { $ref: '#/components/schemas/Won' }
        toStopKm: { $ref: '#/components/schemas/Figure' }
        toStopMin: { $ref: '#/components/schemas/Figure' }
        tags:
          {
            type: array,
            items: { enum: [cheapest, quickest, bestValue, restArea, better] },
          }

    BriefStop:
      description: A stop that is not eligible has no cost, detour or time
      type: object
      required: [stopStationId, name, unitPriceWon]
      properties:
        stopStationId: { type: string }
        name: { type: string }
        unitPriceWon: { $ref: '#/components/schemas/Won' }
        costWon: { $ref: '#/components/schemas/Won' }
        detourKm: { $ref: '#/components/schemas/Figure' }
        addedMin: { $ref: '#/components/schemas/Figure' }

    HybridSide:
      type: [object, 'null']
      oneOf:
        - type: 'null'
        - allOf: [$ref: '#/components/schemas/Choice']
          required: [wonPerKm]
          properties: { wonPerKm: { $ref: '#/components/schemas/Won' } }

    NoStop:
      description: With no target, a trip that needs no stop. Its amounts, costs and detour are 0
      type: object
      allOf: [$ref: '#/components/schemas/Totals']
      required: [stopStationId, stopKind, stop]
      properties:
        stopStationId: { type: 'null' }
        stopKind: { type: 'null' }
        stop: { type: 'null' }
        unitPriceWon: { type: 'null' }
        tags: { type: array, maxItems: 0 }
      patternProperties:
        '^(amount|buyAmount|(cost|purchase|detour|buy|extraToll)Won|detourKm|addedMin|waitMin)$':
          { const: 0 }

    Option:
      type: object
      oneOf:
        [
          $ref: '#/components/schemas/Choice',
          $ref: '#/components/schemas/NoStop',
        ]
      required:
        [
          kind,
          chosenBy,
          roads,
          shapePoints,
          via,
          directKm,
          directMin,
          totalKm,
          totalMin,
          totalChargeMin,
          expresswayKm,
          destinationLevelPct,
          path,
          noStopNeeded,
          destinationAt,
          backup,
          saving,
          leavesHighway,
          picked,
          toTarget,
          savingWon,
          medianCostWon,
          eligibleCount,
          alternatives,
          cheapest,
          chart,
          lowerPriceLost,
          furtherStops,
          gap,
          levels,
        ]
      properties:
        kind: { $ref: '#/components/schemas/OptionKind' }
        chosenBy:
          description: Whether the first stop has the lowest costWon, or starts the trip with the lowest total. Null with no stop
          enum: [cost, total, null]
        roads:
          description: The names of its main roads, in order
          type: array
          items: { type: string }
        shapePoints:
          description: With the stops and via points, at most five points that make a navigation app's fastest route follow this one
          type: array
          maxItems: 5
          items:
            type: object
            required: [lat, lng, atKm]
            properties:
              lat: { type: number }
              lng: { type: number }
              atKm: { $ref: '#/components/schemas/Figure' }
        via:
          description: The request's via points as the trip meets them. The levels are null once the car has run dry
          type: array
          items:
            type: object
            required:
              [
                lat,
                lng,
                stayMin,
                atKm,
                arriveAt,
                arriveLevelPct,
                leaveAt,
                leaveLevelPct,
              ]
            properties:
              name: { type: string }
              lat: { type: number }
              lng: { type: number }
              stayMin: { type: number }
              atKm: { $ref: '#/components/schemas/Figure' }
              arriveAt: { $ref: '#/components/schemas/Time' }
              arriveLevelPct: { type: [number, 'null'] }
              leaveAt: { $ref: '#/components/schemas/Time' }
              leaveLevelPct: { type: [number, 'null'] }
        directKm: { $ref: '#/components/schemas/Figure' }
        directMin: { $ref: '#/components/schemas/Figure' }
        totalKm: { $ref: '#/components/schemas/Figure' }
        totalMin:
          {
            $ref: '#/components/schemas/Figure',
            description: Driving time alone,
          }
        totalChargeMin: { $ref: '#/components/schemas/Figure' }
        expresswayKm: { $ref: '#/components/schemas/Figure' }
        destinationLevelPct:
          {
            type: [number, 'null'],
            description: Null when the car does not get there,
          }
        path:
          {
            type: string,
            description: 'An encoded polyline through the stops, precision 5',
          }
        noStopNeeded:
          description: Without a stop the car would keep its reserve and end on arrivePct
          type: boolean
        destinationAt: { $ref: '#/components/schemas/Time' }
        backup: { $ref: '#/components/schemas/Backup' }
        leavesHighway:
          description: Highway-first exits the expressway for its first stop
          type: boolean
        picked: { type: boolean }
        toTarget:
          description: What reaching the target level at the stop would take, without the detour
          type: [object, 'null']
          required: [amount, costWon]
          properties:
            amount: { $ref: '#/components/schemas/Figure' }
            costWon: { $ref: '#/components/schemas/Won' }
        savingWon:
          {
            $ref: '#/components/schemas/Won',
            description: Against the median eligible stop,
          }
        saving:
          description: Against the cheapest stop with next to no detour, net of extra tolls. It can be negative
          type: [object, 'null']
          required: [won, stopStationId, name, unitPriceWon]
          properties:
            won: { type: number }
            stopStationId: { type: string }
            name: { type: string }
            unitPriceWon: { type: number }
        medianCostWon: { $ref: '#/components/schemas/Won' }
        eligibleCount:
          description: Stations that were not routed are counted by their positions, as they are for the median
          type: integer
        alternatives:
          {
            type: array,
            maxItems: 5,
            items: { $ref: '#/components/schemas/Choice' },
          }
        cheapest:
          {
            type: array,
            maxItems: 3,
            items: { $ref: '#/components/schemas/Choice' },
          }
        chart:
          { type: array, items: { $ref: '#/components/schemas/BriefStop' } }
        lowerPriceLost:
          description: The station with a lower unit price, and why it lost
          type: [object, 'null']
          oneOf:
            - type: 'null'
            - allOf: [$ref: '#/components/schemas/BriefStop']
              required: [reason]
              properties:
                {
                  reason:
                    {
                      enum:
                        [
                          detour,
                          range,
                          closed,
                          maxAddedMin,
                          slower,
                          reserve,
                          wholeTrip,
                          leavesHighway,
                          picked,
                        ],
                    },
                }
        furtherStops:
          type: array
          items:
            type: object
            allOf: [$ref: '#/components/schemas/Visit']
            required: [atKm, tollWon, backup]
            properties:
              atKm: { $ref: '#/components/schemas/Figure' }
              tollWon:
                {
                  $ref: '#/components/schemas/Figure',
                  description: 'Run up from the start to this stop',
                }
              backup: { $ref: '#/components/schemas/Backup' }
        gap:
          description: A stretch that no chain of stops can cross
          type: [object, 'null']
          required: [fromKm, toKm]
          properties: { fromKm: { type: number }, toKm: { type: number } }
        levels:
          description: The corners of a line. A stop has two, and a battery's line also bends at summits and changes of speed
          type: array
          items:
            type: object
            required: [km, pct]
            properties:
              {
                km: { type: number },
                pct: { type: number },
                fuelPct: { type: number },
                batteryPct: { type: number },
              }
        hybrid:
          type: object
          required: [fuel, charge, better, fuelRequired]
          properties:
            fuel: { $ref: '#/components/schemas/HybridSide' }
            charge: { $ref: '#/components/schemas/HybridSide' }
            better: { enum: [fuel, charge, null] }
            fuelRequired: { type: boolean }
            missing:
              type: object
              required: [kind, reason]
              properties:
                kind: { $ref: '#/components/schemas/StationKind' }
                reason: { $ref: '#/components/schemas/Reason' }
