from flask import request


def get_bearer_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")
