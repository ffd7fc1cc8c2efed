from aangan.notifications.delivery import deliver_notifications
from aangan.notifications.models import Channel
from tests.support.community import parse_success


def register_device(member, token=None):
    parse_success(
        member.put("/me/push-token", token=token or f"token-{member.id}", platform="android")
    )
    return member


def run_deliveries(services):
    for channel in Channel:
        deliver_notifications(services, channel)
