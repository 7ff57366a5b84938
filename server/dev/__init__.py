"""Development tooling. The wheel does not contain it."""
