from aangan.core.errors import ApiError


class ChatUnavailableError(ApiError):
    """One code for every cause on the partner's side, so that it does not reveal a block."""

    status_code = 403
    code = "chat_unavailable"


class OwnChatDisabledError(ApiError):
    status_code = 403
    code = "own_chat_disabled"
