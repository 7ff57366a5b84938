"""Sponsored messages, which Telegram requires of apps that show channels."""
