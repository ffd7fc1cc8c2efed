"""Creation of valid records through the API."""

from tests.support.community import parse_success

POST = {"title": "Kite festival", "body": "On the terrace.", "category": "cultural"}


def publish_post(administrator, **fields):
    return parse_success(administrator.post("/posts", **{**POST, **fields}))
