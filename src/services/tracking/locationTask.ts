// The system can start the app for this task alone, so it is defined as the bundle loads.
import type { LocationObject } from 'expo-location'
import { defineTask } from 'expo-task-manager'

import { toFix } from '../location/toFix'
import { LOCATION_TASK } from './backgroundLocation'
import { recordFixes, resumeRecording } from './recorder'

// With an error, such as iOS losing the signal for a moment, there are no locations: that is a gap.
defineTask<{ locations?: LocationObject[] } | null>(
    LOCATION_TASK,
    async ({ data }) => {
        await resumeRecording()
        const fixes = await Promise.all(
            (data?.locations ?? []).map((location) => toFix(location, 'task')),
        )
        await recordFixes(fixes.filter((fix) => fix !== null))
    },
)
