"""What a process needs to run: its settings, HTTP server, logs, metrics and health checks."""
