"""Loads the settings for a command."""

import sys
from typing import TypeVar

from pydantic import ValidationError

from earshot.settings import DatabaseSettings

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)


def load_settings(settings_type: type[SettingsT]) -> SettingsT:
    """Read the environment, or exit with one line for each missing or invalid variable."""
    try:
        return settings_type()
    except ValidationError as error:
        lines = [
            f"  {str(problem['loc'][0]).upper()}: {problem['msg']}"
            if problem["loc"]
            else f"  {problem['msg']}"
            for problem in error.errors()
        ]
        sys.exit("\n".join(["earshot: set or correct these environment variables:", *lines]))
