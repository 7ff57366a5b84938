"""Limits on rates, sizes and concurrency."""
