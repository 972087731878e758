"""Every operation of the OpenAPI document, so that a new route is tested without a change here."""

from dataclasses import dataclass

from chiron.api import create_api


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    query_names: list[str]
    needs_token: bool

    @property
    def is_admin(self):
        return self.path.startswith("/admin/")

    def __str__(self):
        return f"{self.method} {self.path}"


OPERATIONS = [
    Operation(
        method=method.upper(),
        path=path,
        query_names=[
            parameter["name"]
            for parameter in description.get("parameters", [])
            if parameter["in"] == "query"
        ],
        needs_token="security" in description,
    )
    for path, descriptions in create_api().openapi()["paths"].items()
    for method, description in descriptions.items()
]
