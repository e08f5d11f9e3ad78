import { useEffect } from 'react'
import { create, useStore } from 'zustand'
import { photos } from '../../stores/photos'
import { once } from '../../utils/once'
import { finishDeletes } from './deleting'
import { restorePhotos } from './restoring'

/** Time for the first tiles to appear before thousands of older records are read. */
const HEAD_START_MS = 400

/** 'rebuilding': there were no records, so whatever appears comes from the files, a day at a time. */
type Stage = 'closed' | 'open' | 'rebuilding' | 'restored'
const useStage = create<Stage>(() => 'closed')

const openPhotos = once(async () => {
    await finishDeletes()
    await photos.loadMore()
    if (photos.store.getState().records.length === 0) {
        useStage.setState('rebuilding')
    } else {
        useStage.setState('open')
        await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS))
    }
    await restorePhotos()
    useStage.setState('restored')
})

/** Every photo, newest first: the newest at once, then the rest, then those that had lost their record. */
export function usePhotos() {
    const stage = useStage()
    const { records, status } = useStore(photos.store)
    useEffect(() => {
        void openPhotos()
    }, [])
    return {
        records: stage === 'closed' ? [] : records,
        /** More may come. */
        loading: stage !== 'restored',
        /** Photos are known to be missing still, so nothing may be counted or picked as a whole. */
        partial: status === 'partial' || stage === 'rebuilding',
        /** Some records could not be read; `restorePhotos` tries again. */
        failed: status === 'failed',
    }
}
