from uuid import uuid4

from chiron.core.text import normalize_text
from chiron.labs.models import BriefingItem, CatalogueLab, Lab, LabCompletion
from tests.factories import insert_record


async def create_catalogue_lab(institution_id, title="Manual blood pressure", items=(), **columns):
    """`items` holds a (heading, body) or (heading, body, image_key) tuple for each card."""
    defaults = {"institution_id": institution_id, "external_id": uuid4().hex, "title": title}
    catalogue_lab = await insert_record(CatalogueLab, **defaults | columns)
    for index, item in enumerate(items):
        content = dict(zip(("heading", "body", "image_key"), item, strict=False))
        await insert_record(BriefingItem, catalogue_lab_id=catalogue_lab.id, index=index, **content)
    return catalogue_lab


async def create_lab(course, title="Manual blood pressure", items=(), **columns):
    catalogue_lab = await create_catalogue_lab(course.institution_id, title, items)
    defaults = {
        "course_id": course.id,
        "catalogue_lab_id": catalogue_lab.id,
        "title": title,
        "normalized_title": normalize_text(title),
        "status": "published",
    }
    return await insert_record(Lab, **defaults | columns)


async def create_completion(user, lab, **columns):
    return await insert_record(LabCompletion, user_id=user.id, lab_id=lab.id, **columns)
