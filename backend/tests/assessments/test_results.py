from datetime import timedelta

from tests.assessments.factories import CORRECT_INDEX, save_answers, start_attempt, submit_answers


async def fetch_results(admin_client, assessment):
    return (await admin_client.get(f"/admin/assessments/{assessment['id']}/results")).json()


async def test_results_list_an_enrolled_student_without_attempts(admin_client, assessment, user):
    assert await fetch_results(admin_client, assessment) == [
        {
            "userId": str(user.id),
            "name": user.display_name,
            "email": user.email,
            "deletionRequestedAt": None,
            "bestScore": None,
            "attempts": [],
        }
    ]


async def test_results_give_each_attempt_and_the_best_score(
    admin_client, client, assessment, attempt, advance_clock
):
    await submit_answers(client, attempt, [CORRECT_INDEX] * 2)
    advance_clock(timedelta(minutes=1))
    await submit_answers(client, await start_attempt(client, assessment), [CORRECT_INDEX])

    [result] = await fetch_results(admin_client, assessment)

    assert [attempt["score"] for attempt in result["attempts"]] == [3, 1]
    assert result["bestScore"] == 3


async def test_results_include_a_student_awaiting_the_purge(
    admin_client, client, assessment, attempt
):
    await submit_answers(client, attempt, [CORRECT_INDEX])
    await client.delete("/me")

    [result] = await fetch_results(admin_client, assessment)

    assert (result["bestScore"], result["deletionRequestedAt"]) == (1, "2027-01-13T09:00:00Z")


async def test_results_include_a_student_who_left_the_course(
    admin_client, client, course, user, assessment, attempt
):
    await submit_answers(client, attempt, [CORRECT_INDEX])
    (await admin_client.delete(f"/admin/courses/{course.id}/students/{user.id}")).raise_for_status()

    [result] = await fetch_results(admin_client, assessment)

    assert result["bestScore"] == 1


async def test_results_score_an_overdue_attempt_without_the_worker(
    admin_client, client, assessment, attempt, move_past_deadline
):
    await save_answers(client, attempt, [CORRECT_INDEX])
    move_past_deadline(attempt, seconds=31)

    [result] = await fetch_results(admin_client, assessment)

    assert (result["attempts"][0]["state"], result["bestScore"]) == ("auto_submitted", 1)
