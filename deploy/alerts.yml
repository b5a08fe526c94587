groups:
  - name: fleet
    rules:
      - alert: FleetProcessDown
        expr: up{job=~"fleet-(api|worker)"} == 0
        for: 3m
        annotations:
          summary: The process does not answer. Read its log.

      # A process leaves the queue's figures out when it cannot read them.
      - alert: FleetDatabaseUnreachable
        expr: up{job=~"fleet-(api|worker)"} == 1 unless on (instance) fleet_queue_age_seconds
        for: 3m
        annotations:
          summary: The process gets no answer from PostgreSQL.

      # Not the scoring queue's age, which a rescore raises for hours.
      - alert: FleetJobsStuck
        expr: max(fleet_queue_age_seconds{task="free_stalled_jobs"}) > 300
        annotations:
          summary: No worker takes jobs, so no trip is scored.

      - alert: FleetScoresLate
        expr: histogram_quantile(0.5, sum by (le) (rate(fleet_time_to_score_seconds_bucket[10m]))) > 60
        for: 15m
        annotations:
          summary: Most trips wait over a minute for their scores. Add a worker.

      - alert: FleetTripsFailing
        expr: sum(increase(fleet_failed_trips_total[1h])) > 0
        annotations:
          summary: A trip could not be scored. The worker's log has the cause.

      - alert: FleetJobFailing
        expr: sum by (task) (increase(fleet_job_failures_total[1h])) > 5
        annotations:
          summary: The job keeps failing. The worker's log has the cause.

      - alert: FleetMailFailing
        expr: sum(increase(fleet_mail_failures_total[15m])) > 2
        annotations:
          summary: Mail is refused, so people cannot sign in. Run the admin command "check".

      - alert: FleetServerErrors
        expr: >
          sum(rate(fleet_http_request_duration_seconds_count{status=~"5.."}[5m]))
          / sum(rate(fleet_http_request_duration_seconds_count[5m])) > 0.02
        for: 10m
        annotations:
          summary: Over 2% of requests fail. The API's log has the cause.
