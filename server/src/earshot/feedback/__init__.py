"""Mail to the operator: feedback from the app, and alerts."""
