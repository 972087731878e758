import { getJanuaryTime } from './clock';
import { server } from './fakeServer';

export function buildLab(overrides) {
  return {
    id: 'lab-1',
    courseId: 'course-1',
    courseTitle: 'Fundamentals of Nursing',
    title: 'Manual blood pressure',
    dueAt: getJanuaryTime(14),
    briefingItemCount: 3,
    briefingVersion: 1,
    briefingViewedAt: null,
    completedAt: null,
    ...overrides,
  };
}

/** Item n has the heading "Step n", the body "Text n." and the image "n.png". */
function buildBriefing({ briefingItemCount, briefingVersion }) {
  const items = Array.from({ length: briefingItemCount }, (_, index) => ({
    id: `item-${index + 1}`,
    heading: `Step ${index + 1}`,
    body: `Text ${index + 1}.`,
    imageKey: `${index + 1}.png`,
  }));
  return { version: briefingVersion, items };
}

/** Stubs every route of `labs`. An accepted write shows in later responses. */
export function stubLabs(labs) {
  server.stub('GET /labs', labs);
  for (const lab of labs) {
    const briefing = buildBriefing(lab);
    server.stub(`GET /labs/${lab.id}/briefing`, briefing);
    briefing.items.forEach(({ imageKey }) => server.stub(`GET /media/${imageKey}`, {}));
    server.stub(`PUT /labs/${lab.id}/briefing-view`, ({ body }) => {
      lab.briefingViewedAt = body.viewedAt;
    });
    server.stub(`PUT /labs/${lab.id}/completion`, ({ body }) => {
      lab.completedAt = body.isCompleted ? body.changedAt : null;
    });
  }
}
