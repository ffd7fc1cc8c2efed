"""Stand-ins for the operator's gateways."""

from aangan.core.push import PushPayload, PushToken, PushUnavailableError


class ConsoleSmsSender:
    def send_sms(self, phone: str, message: str) -> None:
        print(f"SMS to {phone}: {message}", flush=True)


class RecordingPushSender:
    def __init__(self) -> None:
        self.tokens: list[PushToken] = []
        self.messages: list[tuple[int, PushPayload]] = []
        self.is_available = True

    def register(self, token: PushToken) -> None:
        self.tokens.append(token)

    def send(self, user_id: int, payload: PushPayload) -> None:
        if not self.is_available:
            raise PushUnavailableError("is_available is False")
        self.messages.append((user_id, payload))
        print(f"Push to member {user_id}: {payload.title} ({payload.link})", flush=True)
