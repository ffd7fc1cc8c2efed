"""A fictional community."""

from random import Random

from aangan.auth.models import Account
from aangan.core.records import count_records
from aangan.core.services import Services
from dev.demo.chat import create_conversations
from dev.demo.context import DemoContext
from dev.demo.facilities import create_facilities
from dev.demo.families import create_families
from dev.demo.imported_list import create_imported_list
from dev.demo.matrimony import create_matrimony_profiles
from dev.demo.members import create_members
from dev.demo.news import create_posts
from dev.demo.professionals import create_professionals


def load_demo_data(services: Services) -> None:
    """Do nothing if the database has an account."""
    with services.database.begin_write() as session:
        if count_records(session, Account):
            return
        context = DemoContext(session, services.settings.media_directory, Random(7))
        create_members(context)
        create_posts(context)
        create_conversations(context)
        create_professionals(context)
        create_matrimony_profiles(context)
        create_facilities(context)
        create_families(context)
        create_imported_list(context)
