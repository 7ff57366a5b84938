from fastapi import APIRouter, WebSocket

from earshot.dependencies import ServicesDep
from earshot.stream.handler import StreamHandler
from earshot.stream.transport import FrameTransport

router = APIRouter()


@router.websocket("/stream")
async def serve_stream(websocket: WebSocket, services: ServicesDep) -> None:
    await websocket.accept()
    await StreamHandler(FrameTransport(websocket, services.settings), services).serve()
