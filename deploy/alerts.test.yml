# Run with: promtool test rules deploy/alerts.test.yml
rule_files: [alerts.yml]

tests:
  - name: nothing fires through a restart, a rescore and one refused address
    interval: 1m
    input_series:
      - { series: 'up{job="fleet-api", instance="a"}', values: 1x10 0 1x49 }
      - { series: 'fleet_queue_age_seconds{instance="a", task="score_trip"}', values: 0+60x60 }
      - { series: 'fleet_queue_age_seconds{instance="a", task="free_stalled_jobs"}', values: 1x60 }
      - { series: 'fleet_time_to_score_seconds_bucket{le="1"}', values: 0+9x60 }
      - { series: 'fleet_time_to_score_seconds_bucket{le="+Inf"}', values: 0+10x60 }
      - { series: fleet_failed_trips_total, values: 3x60 }
      - { series: fleet_mail_failures_total, values: 1x20 2x39 }
      - { series: 'fleet_http_request_duration_seconds_count{status="200"}', values: 0+100x60 }
      - { series: 'fleet_http_request_duration_seconds_count{status="500"}', values: 0+1x60 }
    promql_expr_test:
      - { expr: 'count_over_time(ALERTS{alertstate="firing"}[1h])', eval_time: 1h, exp_samples: [] }

  - name: a stopped worker
    interval: 1m
    input_series:
      - { series: 'up{job="fleet-worker"}', values: 1 0x5 }
    alert_rule_test:
      - alertname: FleetProcessDown
        eval_time: 5m
        exp_alerts:
          - exp_labels: { job: fleet-worker }
            exp_annotations: { summary: The process does not answer. Read its log. }

  - name: a lost database
    interval: 1m
    input_series:
      - { series: 'up{job="fleet-api", instance="a"}', values: 1x5 }
      - { series: 'fleet_queue_age_seconds{instance="a", task="score_trip"}', values: 0 stale }
    alert_rule_test:
      - alertname: FleetDatabaseUnreachable
        eval_time: 5m
        exp_alerts:
          - exp_labels: { job: fleet-api, instance: a }
            exp_annotations: { summary: The process gets no answer from PostgreSQL. }

  - name: a worker that takes no jobs
    interval: 1m
    input_series:
      - { series: 'fleet_queue_age_seconds{task="free_stalled_jobs"}', values: 0+60x6 }
    alert_rule_test:
      - alertname: FleetJobsStuck
        eval_time: 6m
        exp_alerts:
          - exp_annotations: { summary: 'No worker takes jobs, so no trip is scored.' }

  - name: too few workers
    interval: 1m
    input_series:
      - { series: 'fleet_time_to_score_seconds_bucket{le="60"}', values: 0+2x20 }
      - { series: 'fleet_time_to_score_seconds_bucket{le="300"}', values: 0+10x20 }
      - { series: 'fleet_time_to_score_seconds_bucket{le="+Inf"}', values: 0+10x20 }
    alert_rule_test:
      - alertname: FleetScoresLate
        eval_time: 20m
        exp_alerts:
          - exp_annotations:
              summary: Most trips wait over a minute for their scores. Add a worker.

  - name: one failed trip
    interval: 1m
    input_series:
      - { series: fleet_failed_trips_total, values: 0 0 1 }
    alert_rule_test:
      - alertname: FleetTripsFailing
        eval_time: 2m
        exp_alerts:
          - exp_annotations:
              summary: A trip could not be scored. The worker's log has the cause.

  - name: a weather feed that is down
    interval: 1m
    input_series:
      - { series: 'fleet_job_failures_total{task="fetch_weather"}', values: 0+1x10 }
    alert_rule_test:
      - alertname: FleetJobFailing
        eval_time: 10m
        exp_alerts:
          - exp_labels: { task: fetch_weather }
            exp_annotations: { summary: The job keeps failing. The worker's log has the cause. }

  - name: a mail server that refuses us
    interval: 1m
    input_series:
      - { series: fleet_mail_failures_total, values: 0+1x5 }
    alert_rule_test:
      - alertname: FleetMailFailing
        eval_time: 5m
        exp_alerts:
          - exp_annotations:
              summary: Mail is refused, so people cannot sign in. Run the admin command "check".

  - name: one request in ten fails
    interval: 1m
    input_series:
      - { series: 'fleet_http_request_duration_seconds_count{status="200"}', values: 0+90x15 }
      - { series: 'fleet_http_request_duration_seconds_count{status="500"}', values: 0+10x15 }
    alert_rule_test:
      - alertname: FleetServerErrors
        eval_time: 15m
        exp_alerts:
          - exp_annotations: { summary: Over 2% of requests fail. The API's log has the cause. }
