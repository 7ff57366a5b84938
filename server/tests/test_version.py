import json
import tomllib

from dev.processes import SERVER_DIRECTORY


def test_server_has_the_version_of_the_app():
    project = tomllib.loads((SERVER_DIRECTORY / "pyproject.toml").read_text())["project"]
    package = json.loads((SERVER_DIRECTORY.parent / "package.json").read_text())

    assert project["version"] == package["version"]
