"""Chat photos and their cache."""
