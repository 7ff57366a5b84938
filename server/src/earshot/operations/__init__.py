"""Logs, audit events, metrics and health checks."""
