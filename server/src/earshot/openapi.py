"""Prints the OpenAPI document: `python -m earshot.openapi > openapi.json`."""

import json
import sys
from typing import Any

from pydantic.json_schema import models_json_schema

from earshot.app import create_api
from earshot.stream.client_frames import ClientFrame
from earshot.stream.server_frames import ServerFrame


def build_openapi_document() -> dict[str, Any]:
    """OpenAPI cannot describe a WebSocket, so its frames are added as plain schemas."""
    document = create_api().openapi()
    _, frames = models_json_schema(
        [(ClientFrame, "validation"), (ServerFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    components = document["components"]
    components["schemas"] = dict(sorted((frames["$defs"] | components["schemas"]).items()))
    return document


if __name__ == "__main__":
    sys.stdout.write(json.dumps(build_openapi_document(), indent=2) + "\n")
