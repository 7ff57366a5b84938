"""A stand-in for Telegram that real Telethon clients talk to in serialized TL objects."""

from dev.simulator.fixtures import LOGIN_CODE
from dev.simulator.sender import attach_simulator
from dev.simulator.simulator import Simulator

__all__ = ["LOGIN_CODE", "Simulator", "attach_simulator"]
