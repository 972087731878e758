import asyncio
import sys
from uuid import uuid4

from chiron.accounts.models import Institution, User
from tests import factories
from tests.auth.factories import create_identity_provider


async def run_cli(*arguments):
    process = await asyncio.create_subprocess_exec(
        *(sys.executable, "-m", "chiron.cli", *map(str, arguments)),
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.STDOUT,
    )
    output, _ = await process.communicate()
    return process.returncode, output.decode().strip()


async def test_create_institution_prints_its_id(database):
    _, output = await run_cli("create-institution", "Σχολή Νοσηλευτικής")

    [institution] = await factories.list_records(Institution)
    assert (str(institution.id), institution.name) == (output, "Σχολή Νοσηλευτικής")


async def test_issue_api_key_prints_a_working_key(institution, create_client):
    _, api_key = await run_cli("issue-api-key", institution.id)

    assert (await create_client(api_key).get("/admin/courses")).status_code == 200


async def test_deactivate_institution_refuses_its_api_key(institution, admin_client):
    await run_cli("deactivate-institution", institution.id)

    assert (await admin_client.get("/admin/courses")).status_code == 403


async def test_changing_the_issuer_unbinds_subjects(institution):
    await create_identity_provider(institution)
    await factories.create_user(institution, auth_subject="subject-1")

    await run_cli(
        *("set-identity-provider", institution.id, "--issuer-url", "https://other.invalid"),
        *("--client-id", "chiron", "--client-secret", "secret"),
    )

    assert [user.auth_subject for user in await factories.list_records(User)] == [None]


async def test_unknown_institution_exits_with_one_line(database):
    institution_id = uuid4()

    result = await run_cli("issue-api-key", institution_id)

    assert result == (1, f"Institution {institution_id} was not found.")
