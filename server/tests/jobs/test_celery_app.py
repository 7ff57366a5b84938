import pytest

from earshot.jobs.celery_app import create_celery_app
from earshot.settings import JobSettings


@pytest.mark.parametrize(
    ("broker_url", "expected_driver"), [(None, "pgmq"), ("redis://127.0.0.1/0", "redis")]
)
def test_the_broker_is_postgresql_unless_another_is_set(database_url, broker_url, expected_driver):
    app = create_celery_app(JobSettings(database_url=database_url, celery_broker_url=broker_url))

    assert app.connection_for_write().get_transport_cls().driver_type == expected_driver
