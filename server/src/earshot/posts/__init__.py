"""Turns Telegram messages into posts."""
