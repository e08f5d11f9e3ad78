import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList } from 'react-native'
import { Text } from 'react-native-paper'
import { AppDialog } from '../../../components/dialogs/AppDialog'
import { ListRow } from '../../../components/ListRow'
import { Loading } from '../../../components/Loading'
import { Screen } from '../../../components/Screen'
import { showNotice } from '../../../stores/notices'
import { DataCredits } from './DataCredits'
import { loadLicences, type Licences } from './loadLicences'

export function LicencesScreen() {
    const { t } = useTranslation()
    const [licences, setLicences] = useState<Licences>()
    const [opened, setOpened] = useState<Licences['packages'][number]>()

    useEffect(() => {
        loadLicences().then(setLicences, () => {
            setLicences({ packages: [], texts: [] })
            showNotice(t('about.licences.notLoaded'))
        })
    }, [t])

    return (
        <Screen title={t('common.more.licences')} backTo="/more">
            <FlatList
                data={licences?.packages}
                keyExtractor={({ name }) => name}
                ListHeaderComponent={DataCredits}
                ListFooterComponent={licences ? undefined : Loading}
                renderItem={({ item }) => (
                    <ListRow
                        title={item.name}
                        description={item.licence}
                        onPress={() => {
                            setOpened(item)
                        }}
                    />
                )}
            />
            {opened && licences && (
                <AppDialog
                    title={opened.name}
                    dismissLabel={t('common.close')}
                    onDismiss={() => {
                        setOpened(undefined)
                    }}
                >
                    <Text variant="bodyMedium">
                        {licences.texts[opened.textIndex] ||
                            t('about.licences.noText', {
                                licence: opened.licence,
                            })}
                    </Text>
                </AppDialog>
            )}
        </Screen>
    )
}
