# For a Prometheus on the same machine. Add these lines to your own settings.
rule_files: [alerts.yml]

scrape_configs:
  - job_name: fleet-api
    static_configs:
      - targets: ['127.0.0.1:9464']
  - job_name: fleet-worker
    static_configs:
      - targets: ['127.0.0.1:9465']
