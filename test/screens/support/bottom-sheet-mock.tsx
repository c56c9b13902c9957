import libraryMock from '@gorhom/bottom-sheet/mock';
import { Portal, PortalProvider } from '@gorhom/portal';

/** The library's mock renders a sheet in place. The real one renders it at the provider. */
class BottomSheetModal extends libraryMock.BottomSheetModal {
  render() {
    return <Portal>{super.render()}</Portal>;
  }
}

module.exports = { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
