"""The account's groups and channels."""
