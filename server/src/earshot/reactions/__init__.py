"""Thumbs-up reactions."""
