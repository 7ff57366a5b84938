"""Creates and migrates the development database: `python -m dev.migrate`."""

from dev.environment import apply_job_defaults, prepare_database
from earshot.operations.environment import load_settings
from earshot.settings import DatabaseSettings

if __name__ == "__main__":
    apply_job_defaults()
    prepare_database(load_settings(DatabaseSettings).database_url)
