import { createQueue } from './queue'

it('runs jobs in order and goes on after a failure', async () => {
    const enqueue = createQueue()
    const done = []
    const slow = enqueue(async () => {
        await new Promise(setImmediate)
        done.push('slow')
        throw new Error('failed')
    })
    const quick = enqueue(async () => done.push('quick'))
    await expect(slow).rejects.toThrow('failed')
    await quick
    expect(done).toEqual(['slow', 'quick'])
})
