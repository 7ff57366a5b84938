"""Background jobs, which Celery runs. They never connect to Telegram."""
