import shutil
from contextlib import closing
from datetime import UTC, datetime

import pytest
import time_machine
from apscheduler.schedulers.background import BackgroundScheduler
from fastapi.testclient import TestClient

from aangan.app import create_app
from aangan.core.database import Database
from aangan.core.services import Services
from aangan.core.settings import Settings
from aangan.migrations.commands import migrate_database
from dev.senders import RecordingPushSender
from tests.support.community import Community
from tests.support.gateway import RecordingGateway
from tests.support.senders import RecordingSmsSender
from tests.support.sockets import start_conversation
from tests.support.world import create_world

SECRET_KEY = "0123456789abcdef" * 4


@pytest.fixture(scope="session")
def template_database_path(tmp_path_factory):
    database_path = tmp_path_factory.mktemp("template") / "template.sqlite3"
    migrate_database(database_path)
    return database_path


@pytest.fixture
def settings(tmp_path, template_database_path):
    settings = Settings(data_directory=tmp_path / "data", secret_key=SECRET_KEY)
    settings.data_directory.mkdir()
    shutil.copy(template_database_path, settings.database_path)
    return settings


@pytest.fixture
def sms_sender(monkeypatch):
    monkeypatch.setattr("aangan.auth.codes.BCRYPT_ROUNDS", 4)
    return RecordingSmsSender()


@pytest.fixture
def push_sender():
    return RecordingPushSender()


@pytest.fixture(scope="session")
def app(template_database_path):
    """Shared, because building the routes takes longer than most tests."""
    return create_app(
        Settings(data_directory=template_database_path.parent, secret_key=SECRET_KEY),
        RecordingSmsSender(),
    )


@pytest.fixture
def client(app, settings, sms_sender, push_sender, monkeypatch):
    app.state.services = Services(
        settings, Database(settings.database_path), sms_sender, push_sender
    )
    # Tests run the jobs themselves.
    monkeypatch.setattr("aangan.app.create_scheduler", lambda _services: BackgroundScheduler())
    with TestClient(app) as client:
        yield client


@pytest.fixture
def services(client):
    return client.app.state.services


@pytest.fixture
def community(client, services):
    return Community(client, services)


@pytest.fixture
def viewer(community):
    return community.create_member(name="Zubin Wadia", gotra="Tayal", city="Surat", state="IN-GJ")


@pytest.fixture
def administrator(community):
    return community.create_member(role="admin", name="Yamini Oberoi", gender="female")


@pytest.fixture
def clock():
    with time_machine.travel(datetime(2027, 1, 10, 6, 0, tzinfo=UTC), tick=False) as clock:
        yield clock


@pytest.fixture
def gateway():
    with closing(RecordingGateway()) as gateway:
        yield gateway


@pytest.fixture
def partner(community):
    return community.create_member()


@pytest.fixture
def conversation_id(viewer, partner):
    return start_conversation(viewer, partner)


@pytest.fixture
def representative(community):
    return community.create_member(role="rep")


@pytest.fixture
def world(community, administrator, viewer):
    return create_world(community, administrator, viewer)
