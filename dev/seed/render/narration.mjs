import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { format, resolveConfig } from 'prettier';

import { prepareOutputPath, readJson } from './sources.mjs';

const VOICES = { en: 'en-gb', el: 'el' };
const WORDS_PER_MINUTE = '155';
const MAX_WAV_BYTES = 16 * 1024 * 1024;
// faststart puts the index first, so playback can begin before the download ends.
const AAC_OPTIONS = ['-ac', '1', '-c:a', 'aac', '-b:a', '28k', '-movflags', '+faststart'];

function writeNarration(text, language, outputPath) {
  const wav = execFileSync(
    'espeak-ng',
    ['-v', VOICES[language], '-s', WORDS_PER_MINUTE, '--stdin', '--stdout'],
    { input: text, maxBuffer: MAX_WAV_BYTES },
  );
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', '-', ...AAC_OPTIONS, outputPath], {
    input: wav,
  });
}

function measureDurationSeconds(audioPath) {
  const output = execFileSync('ffprobe', ['-v', 'error', '-show_format', '-of', 'json', audioPath]);
  return Math.round(Number(JSON.parse(output).format.duration));
}

/** Synthesises each slide's captions and writes the measured `durationSec` to lessons.json. */
export async function renderNarration(courseDirectory) {
  const { language } = readJson(courseDirectory, 'course.json');
  const lessonsPath = path.join(courseDirectory, 'lessons.json');
  const lessons = readJson(lessonsPath);
  for (const slide of lessons.flatMap((lesson) => lesson.slides)) {
    const outputPath = prepareOutputPath(slide.narration);
    writeNarration(slide.captions, language, outputPath);
    slide.durationSec = measureDurationSeconds(outputPath);
  }
  const formatOptions = { ...(await resolveConfig(lessonsPath)), filepath: lessonsPath };
  writeFileSync(lessonsPath, await format(JSON.stringify(lessons), formatOptions));
}
