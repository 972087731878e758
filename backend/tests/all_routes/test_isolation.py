import pytest
from sqlalchemy import select

from chiron.core.database import open_system_transaction
from chiron.metadata import metadata
from tests.all_routes.operations import OPERATIONS
from tests.factories import create_user

PROTECTED_OPERATIONS = [operation for operation in OPERATIONS if operation.needs_token]
STUDENT_OPERATIONS = [operation for operation in PROTECTED_OPERATIONS if not operation.is_admin]
# These name no record, and write only rows of the caller.
SELF_SCOPED_PATHS = {"/admin/api-key", "/admin/media"}
ADMIN_OPERATIONS = [
    operation
    for operation in OPERATIONS
    if operation.is_admin and operation.path not in SELF_SCOPED_PATHS
]


async def read_all_rows():
    async with open_system_transaction() as session:
        return {
            table.name: (await session.execute(select(table).order_by(*table.primary_key))).all()
            for table in metadata.sorted_tables
        }


def list_exposed_ids(response, path_values):
    return [
        value for value in path_values.values() if response.is_success and value in response.text
    ]


def test_only_sign_in_and_health_routes_are_public():
    public_prefixes = {each.path.split("/")[1] for each in OPERATIONS if not each.needs_token}

    assert public_prefixes == {"auth", "health"}


@pytest.mark.parametrize("operation", STUDENT_OPERATIONS, ids=str)
async def test_unenrolled_student_reaches_no_record(
    send_request, create_student_client, institution, valid_input, path_values
):
    other_client = create_student_client(await create_user(institution))

    response = await send_request(other_client, valid_input)

    assert list_exposed_ids(response, path_values) == []
    assert response.status_code == 404 or not valid_input["path"]


@pytest.mark.parametrize("operation", ADMIN_OPERATIONS, ids=str)
async def test_another_institution_reaches_no_record(
    send_request, other_admin_client, valid_input, path_values
):
    expected_rows = await read_all_rows()

    response = await send_request(other_admin_client, valid_input)

    assert list_exposed_ids(response, path_values) == []
    assert response.is_client_error or not valid_input["path"]
    assert await read_all_rows() == expected_rows
