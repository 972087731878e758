import httpx

from chiron.core.settings import get_settings

TIMEOUT_SECONDS = 120


async def raise_on_error(response: httpx.Response) -> None:
    if response.is_error:
        await response.aread()
        request = response.request
        message = f"{request.method} {request.url.path}: {response.status_code} {response.text}"
        raise httpx.HTTPStatusError(message, request=request, response=response)


def create_admin_client(api_key: str) -> httpx.AsyncClient:
    """Return a client of the running API that raises on any 4xx or 5xx response."""
    return httpx.AsyncClient(
        base_url=get_settings().public_url,
        headers={"Authorization": f"Bearer {api_key}"},
        event_hooks={"response": [raise_on_error]},
        timeout=TIMEOUT_SECONDS,
        trust_env=False,
    )
