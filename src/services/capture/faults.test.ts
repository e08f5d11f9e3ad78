import { startProcess } from '../../test/app'
import { library } from '../../test/phone/camera'
import { disk } from '../../test/phone/disk'
import { faults } from '../../test/phone/faults'
import { resetPhone } from '../../test/phone/world'
import { savedPhotos, unfinishedShotFiles } from '../../test/savedPhotos'

/** The pipeline with a stage and a camera but no screens, which makes a restart cheap. */
async function start() {
    startProcess()
    const { shownSources } = require('expo-image')
    const { createElement } = require('react')
    require('./stage').useStage.subscribe(({ scene }) => {
        if (!scene) return
        shownSources.add(scene.source)
        const children = [
            createElement('image', {
                source: scene.source,
                allowDownscaling: false,
            }),
            createElement('stamp', scene),
        ]
        scene.onDrawn({
            props: { collapsable: false, style: scene.size, children },
        })
    })
    await require('./stampQueue').resumeStamping()
    await jest.advanceTimersByTimeAsync(1000)
}

async function shoot() {
    const { CameraView } = require('expo-camera')
    void require('./shutter').takePhoto(
        Object.assign(new CameraView({ facing: 'back' }), { ready: true }),
        'back',
    )
    await jest.advanceTimersByTimeAsync(1000)
}

async function stepsOfAShot() {
    await start()
    await shoot()
    return [...faults.steps]
}

it.each(['fail', 'kill'])(
    'neither loses nor doubles a shot whichever step is made to %s',
    async (kind) => {
        const steps = await stepsOfAShot()
        const rawIsKeptAt = steps.findIndex((step) =>
            /^move .*shots/.test(step),
        )
        expect(steps.length).toBeGreaterThan(15)

        for (const [faulty, step] of steps.entries()) {
            resetPhone()
            await start()
            Object.assign(faults, {
                kind,
                when: (_, index) => index === faulty,
            })
            await shoot()
            faults.when = null
            await start()

            const saved = savedPhotos()
            const expected = kind === 'kill' && faulty <= rawIsKeptAt ? 0 : 1
            const photoFiles = [...disk.files.keys()].filter((path) =>
                /photos\/.*\.jpg$/.test(path),
            )
            expect({
                step,
                photos: saved.length,
                files: photoFiles.length,
                left: unfinishedShotFiles(),
            }).toEqual({
                step,
                photos: expected,
                files: 2 * expected,
                left: [],
            })
            expect(
                saved.every(
                    ({ picture, record }) =>
                        picture.sharp &&
                        picture.lines.join() === record.stampText.join(),
                ),
            ).toBe(true)
            // Only a kill between the copy and its record can repeat the copy: the library cannot be read back.
            const justCopied =
                kind === 'kill' && steps[faulty - 1] === 'copy to the library'
            expect(library.assets.length).toBeLessThanOrEqual(
                justCopied ? 2 : 1,
            )
        }
    },
)
