import PhotoCacheWatcher from '../../components/memories/PhotoCacheWatcher';
import MemoriesScreen from '../../screens/main/memories/MemoriesScreen';
import MemoryBookSheet from '../../screens/main/memories/MemoryBookSheet';
import MemoryFormSheet from '../../screens/main/memories/MemoryFormSheet';
import MemorySheet from '../../screens/main/memories/MemorySheet';

export default {
  screens: { Memories: MemoriesScreen },
  sheets: { Memory: MemorySheet, MemoryForm: MemoryFormSheet, MemoryBook: MemoryBookSheet },
  moreLinks: [
    {
      routeName: 'Memories',
      titleKey: 'memories.title',
      detailKey: 'memories.detail',
      icon: 'book-heart-outline',
      tone: 'breast',
    },
  ],
  watchers: [PhotoCacheWatcher],
};
