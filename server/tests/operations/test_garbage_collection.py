import gc
import weakref

from earshot.operations.garbage_collection import CLIENTS_PER_FULL_COLLECTION, ClientCollector


class Client:
    def __init__(self):
        self.cycle = self


def test_an_old_client_is_freed_after_enough_disconnections():
    client = Client()
    reference = weakref.ref(client)
    gc.collect()
    del client
    collector = ClientCollector()

    for _ in range(CLIENTS_PER_FULL_COLLECTION):
        collector.record_discarded_client()

    assert reference() is None
