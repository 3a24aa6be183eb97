import { getAge } from '../../src/utils/dates';
import { toPhotoUri } from '../../src/utils/memories';
import { drawMemoryPhoto } from './drawMemoryPhoto';

/** The days between two memories, for each child. */
const INTERVALS_DAYS = [5, 9];

/** Each is `[kind, scene or null, English, Japanese]`. */
// prettier-ignore
const MEMORIES = {
  infant: [
    ['first', 'bath', 'First bath in the big tub', 'はじめて大きなお風呂に入った'],
    ['word', null, '“Ah-goo”, very seriously, to the ceiling fan', '天井に向かって、まじめな顔で「あーうー」'],
    ['first', 'blanket', 'First smile, right after the morning feed', 'はじめての笑顔。朝の授乳のあとに、にっこり'],
    ['achievement', 'night', 'Slept six hours in a row. We woke up twice anyway, just to check.', '6時間つづけて眠れた。こちらは心配で2回も見に行ってしまった。'],
    ['achievement', null, 'Found both hands, and tasted them', '自分の手を発見。さっそく味見'],
    ['first', 'park', 'First outing to the park', 'はじめてのお出かけは近所の公園'],
    ['first', null, 'First night at Grandma’s', 'はじめてのおばあちゃんち'],
    ['achievement', 'bear', 'Reached for the bear and held on', 'くまさんに手をのばして、ぎゅっ'],
    ['word', null, 'A long “oooh” when the lights came on', '電気がついたら「おー」とひと声'],
    ['first', 'balloons', 'First party, with all four grandparents. Everyone took a turn holding the guest of honor, who slept through the cake and woke up for the balloons.', 'はじめてのお祝い会。おじいちゃんもおばあちゃんも勢ぞろいで、順番に抱っこ。主役はケーキの間ずっと寝ていて、風船でやっと目を覚ました。'],
    ['achievement', null, 'Kept that head up for a whole song', 'うつぶせで、1曲ぶん顔を上げられた'],
  ],
  toddler: [
    ['word', null, '“The moon is following us home”', '「おつきさまが、おうちまでついてくるよ」'],
    ['achievement', 'park', 'Climbed the big slide without a hand', '大きなすべり台に、ひとりでのぼれた'],
    ['first', 'balloons', 'First birthday party at a friend’s', 'はじめてお友だちのお誕生日会へ'],
    ['word', null, '“Pasghetti, please”', '「すぱべっきー、ください」'],
    ['achievement', 'bath', 'Washed their hair with no tears', '泣かずにシャンプーできた'],
    ['achievement', 'night', 'Fell asleep alone after one story', '絵本1冊で、ひとりで眠れた'],
    ['first', 'bear', 'First tea party, with the bear as the guest', 'はじめてのおままごと。お客さんはくまさん'],
  ],
};

const photosByScene = new Map();

function getScenePhoto(sceneName) {
  if (!photosByScene.has(sceneName)) {
    photosByScene.set(sceneName, drawMemoryPhoto(sceneName));
  }
  return photosByScene.get(sceneName);
}

function generateEntries(child, intervalDays, { dates, language, parentIds, random }) {
  return dates
    .filter((date, index) => (dates.length - index) % intervalDays === 2 && date >= child.birthDate)
    .map((date, index) => {
      const templates = MEMORIES[getAge(child.birthDate, date).months < 18 ? 'infant' : 'toddler'];
      const [kind, sceneName, en, ja] = templates[index % templates.length];
      const createdBy = random.pickItem(parentIds);
      const photo = sceneName && {
        id: random.createId(),
        createdBy,
        jpegBase64: getScenePhoto(sceneName),
      };
      const memory = {
        id: random.createId(),
        childId: child.id,
        createdBy,
        kind,
        date,
        text: { en, ja }[language],
        photoUri: photo && toPhotoUri(photo.id),
        importId: null,
      };
      return { memory, photo };
    });
}

export function generateMemoryRecords({ children }, context) {
  const entries = children.flatMap((child, index) =>
    generateEntries(child, INTERVALS_DAYS[index], context),
  );
  return {
    memories: entries.map(({ memory }) => memory),
    photos: entries.flatMap(({ photo }) => photo ?? []),
  };
}
