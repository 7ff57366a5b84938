"""One Telegram connection a device, across all workers."""
