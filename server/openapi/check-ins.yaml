paths:
  checkIns:
    post:
      operationId: submitCheckIn
      summary: Create or edit the check-in of the local date of `occurredAt` (athlete)
      requestBody:
        required: true
        content:
          application/json:
            schema:
              allOf:
                - { $ref: ./common.yaml#/schemas/Operation }
                - { $ref: '#/schemas/Answers' }
                - type: object
                  required: [tz]
                  properties:
                    tz: { $ref: ./common.yaml#/schemas/TimeZone }
                    note: { $ref: ./common.yaml#/schemas/Note }
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/CheckIn' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  today:
    get:
      operationId: getToday
      summary: Everything on the Today screen (athlete)
      parameters:
        - name: tz
          in: query
          required: true
          schema: { $ref: ./common.yaml#/schemas/TimeZone }
          allowReserved: true
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Today' } } }
        default: { $ref: ./common.yaml#/responses/Error }
  squad:
    get:
      operationId: getSquad
      summary: Today's status of the team in display order (coach)
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
      responses:
        '200':
          description: Success.
          content:
            application/json:
              schema:
                type: object
                required: [localDate, items]
                properties:
                  localDate: { $ref: ./common.yaml#/schemas/LocalDate }
                  items: { type: array, items: { $ref: '#/schemas/SquadEntry' } }
        default: { $ref: ./common.yaml#/responses/Error }
  trends:
    get:
      operationId: getTrends
      summary: Ninety days of check-ins (the athlete or a coach of theirs)
      description: "`tz` sets the last date of the range; the default is the club's time zone."
      parameters:
        - { $ref: ./common.yaml#/parameters/Id }
        - name: tz
          in: query
          schema: { $ref: ./common.yaml#/schemas/TimeZone }
          allowReserved: true
      responses:
        '200':
          description: Success.
          content: { application/json: { schema: { $ref: '#/schemas/Trends' } } }
        default: { $ref: ./common.yaml#/responses/Error }

schemas:
  Rating: { type: integer, minimum: 1, maximum: 5 }
  Answers:
    type: object
    required: [soreness, fatigue, stress, sleepQuality, hydration, readiness]
    properties:
      soreness: { $ref: '#/schemas/Rating' }
      fatigue: { $ref: '#/schemas/Rating' }
      stress: { $ref: '#/schemas/Rating' }
      sleepQuality: { $ref: '#/schemas/Rating' }
      hydration: { $ref: '#/schemas/Rating' }
      readiness: { $ref: '#/schemas/Rating' }
  FlaggedItem:
    type: string
    enum: [soreness, fatigue, stress, sleepQuality, hydration, readiness, null]
    nullable: true
  Baseline:
    description: Scores of the 28 preceding dates; null with fewer than 8.
    nullable: true
    type: object
    required: [mean, standardDeviation]
    properties: { mean: { type: number }, standardDeviation: { type: number } }
  Streak:
    type: object
    required: [current, best]
    properties: { current: { type: integer }, best: { type: integer } }
  CheckIn:
    allOf:
      - { $ref: '#/schemas/Answers' }
      - type: object
        required:
          [localDate, note, score, status, flaggedItem, baseline, isBelowBaseline, submittedAt]
        properties:
          localDate: { $ref: ./common.yaml#/schemas/LocalDate }
          note: { $ref: ./common.yaml#/schemas/Note }
          score: { type: integer }
          status: { $ref: ./common.yaml#/schemas/WellnessStatus }
          flaggedItem: { $ref: '#/schemas/FlaggedItem' }
          baseline: { $ref: '#/schemas/Baseline' }
          isBelowBaseline: { type: boolean }
          submittedAt: { $ref: ./common.yaml#/schemas/Timestamp }
  Today:
    type: object
    required: [localDate, checkIn, streak, recentDays, tasks, latestMetrics]
    properties:
      localDate: { $ref: ./common.yaml#/schemas/LocalDate }
      checkIn:
        oneOf:
          - { $ref: '#/schemas/CheckIn' }
          - { type: object, nullable: true, enum: [null] }
      streak: { $ref: '#/schemas/Streak' }
      recentDays:
        type: array
        description: Seven dates, ending today.
        items:
          type: object
          required: [localDate, status]
          properties:
            localDate: { $ref: ./common.yaml#/schemas/LocalDate }
            status: { $ref: ./common.yaml#/schemas/NullableWellnessStatus }
      tasks:
        type: array
        description: The open tasks, as the first page of the open list. Each carries its nudge.
        items: { $ref: ./task-assignments.yaml#/schemas/TaskAssignment }
      latestMetrics:
        type: array
        items: { $ref: ./metrics.yaml#/schemas/HealthMetric }
  SquadEntry:
    type: object
    required:
      [
        athleteId,
        displayName,
        status,
        score,
        flaggedItem,
        flaggedValue,
        isBelowBaseline,
        baseline,
        note,
        submittedAt,
        lastCheckInDate,
      ]
    properties:
      athleteId: { $ref: ./common.yaml#/schemas/Uuid }
      displayName: { type: string }
      status: { $ref: ./common.yaml#/schemas/NullableWellnessStatus }
      score: { type: integer, nullable: true }
      flaggedItem: { $ref: '#/schemas/FlaggedItem' }
      flaggedValue:
        type: integer
        nullable: true
        description: The answer as given, not inverted.
      isBelowBaseline: { type: boolean }
      baseline: { $ref: '#/schemas/Baseline' }
      note: { $ref: ./common.yaml#/schemas/Note }
      submittedAt: { $ref: ./common.yaml#/schemas/NullableTimestamp }
      lastCheckInDate: { type: string, format: date, nullable: true }
  Trends:
    type: object
    required: [athleteId, displayName, sport, teamIds, localDate, streak, baseline, checkIns]
    properties:
      athleteId: { $ref: ./common.yaml#/schemas/Uuid }
      displayName: { type: string }
      sport: { type: string, nullable: true }
      teamIds:
        type: array
        description: The athlete's teams that the caller coaches.
        items: { $ref: ./common.yaml#/schemas/Uuid }
      localDate: { $ref: ./common.yaml#/schemas/LocalDate }
      streak: { $ref: '#/schemas/Streak' }
      baseline: { $ref: '#/schemas/Baseline' }
      checkIns:
        type: array
        description: Oldest first.
        items: { $ref: '#/schemas/CheckIn' }
