"""An in-memory labs provider that replaces the network. No request leaves the process."""

from hashlib import sha256

import httpx

ORIGIN = "https://provider.test"
FEED_URL = f"{ORIGIN}/feed/1"
API_KEY = "provider-api-key"
PAGE_SIZE = 2


def build_item(heading="Fit the cuff", body="Wrap the cuff snugly.", image_url=None):
    return {"heading": heading, "body": body, "imageUrl": image_url}


def build_lab(lab_id="blood-pressure", title="Manual blood pressure", items=None):
    return {
        "id": lab_id,
        "title": title,
        "briefingItems": [build_item()] if items is None else items,
    }


class ProviderServer:
    """Serves `labs` at /feed/1, /feed/2, … and each of `images` at its path."""

    def __init__(self):
        self.labs = [build_lab()]
        self.images = {"/cuff.png": b"cuff"}
        self.sends_etags = True
        self.requests = []
        self.request_hook = None
        self.overrides_by_path = {}

    def override_responses(self, path, *responses):
        """Answer the next requests for `path` with `responses`. An exception is raised instead."""
        self.overrides_by_path[path] = list(responses)

    def list_requested_urls(self):
        return [str(request.url) for request in self.requests]

    async def handle_request(self, request):
        self.requests.append(request)
        if self.request_hook:
            await self.request_hook()
        path = request.url.path
        if overrides := self.overrides_by_path.get(path):
            override = overrides.pop(0)
            if isinstance(override, Exception):
                raise override
            return override
        if path in self.images:
            return self.build_image_response(request)
        if path.startswith("/feed/"):
            return self.build_page_response(int(path.removeprefix("/feed/")))
        return httpx.Response(404)

    def build_page_response(self, page_number):
        end_index = page_number * PAGE_SIZE
        next_link = f"/feed/{page_number + 1}" if end_index < len(self.labs) else None
        labs = self.labs[end_index - PAGE_SIZE : end_index]
        return httpx.Response(200, json={"labs": labs, "next": next_link})

    def build_image_response(self, request):
        content = self.images[request.url.path]
        etag = f'"{sha256(content).hexdigest()}"'
        if request.headers.get("If-None-Match") == etag:
            return httpx.Response(304)
        headers = {"Content-Type": "image/png"} | ({"ETag": etag} if self.sends_etags else {})
        return httpx.Response(200, content=content, headers=headers)
