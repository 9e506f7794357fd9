import asyncio
from datetime import timedelta

from otolog_server.services.purge import run_purge
from otolog_server.timestamps import get_current_time


def purge_after_days(settings, day_count):
    asyncio.run(run_purge(settings, get_current_time() + timedelta(days=day_count)))
